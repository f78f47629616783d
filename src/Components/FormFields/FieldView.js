import { memo, useState } from 'react';
import { View } from 'react-native';
import { FIELD_COMPONENTS } from './fieldComponents';
import { createValueChange } from './useGuardedChange';
import useValueText from './useValueText';

// These errors describe unfinished work, so they appear only after a failed validation.
const DEFERRED_ERROR_CODES = ['required', 'invalidRows'];

/**
 * @typedef {object} FieldProps The properties that every field component receives.
 * @property {object} field The field or table column.
 * @property {object} state Its FieldState from `evaluateForm`.
 * @property {string} [error] The translated error, if it is to be shown.
 * @property {boolean} isCell
 * @property {{ fieldId: string, rowId?: string, columnId?: string }} target
 * @property {(value: unknown) => void} onChange
 * @property {import('react').ComponentType} CellView This component, for a table's cells; importing it would be a cycle.
 * @property {{ onFocus: () => void, onBlur: () => void }} focusHandlers
 */

/** Renders one field, or one cell of the row `rowId` in the table `tableId`, with the component of its type. */
const FieldView = ({
  field,
  state,
  tableId,
  rowId,
  requestChange,
  areErrorsShown,
  fieldNodes,
  ...typeProps
}) => {
  const { formatError } = useValueText();
  const [isFocused, setIsFocused] = useState(false);
  const FieldComponent = FIELD_COMPONENTS[field.type];
  const isCell = rowId !== undefined;
  const target = isCell
    ? { fieldId: tableId, rowId, columnId: field.id }
    : { fieldId: field.id };
  const isErrorShown =
    Boolean(state.error) &&
    (areErrorsShown ||
      (!isFocused && !DEFERRED_ERROR_CODES.includes(state.error.code)));

  const registerNode = node => {
    fieldNodes.set(field.id, node);
  };

  return (
    <View
      ref={registerNode}
      collapsable={false}
      testID={`${isCell ? 'cell' : 'field'}-${field.label}`}
    >
      <FieldComponent
        {...typeProps}
        field={field}
        state={state}
        error={isErrorShown ? formatError(field, state.error) : undefined}
        isCell={isCell}
        target={target}
        areErrorsShown={areErrorsShown}
        requestChange={requestChange}
        CellView={MemoizedFieldView}
        onChange={value => requestChange(createValueChange(target, value))}
        focusHandlers={{
          onFocus: () => setIsFocused(true),
          onBlur: () => setIsFocused(false),
        }}
      />
    </View>
  );
};

const areTotalsEqual = (previous = [], next = []) =>
  previous.length === next.length &&
  previous.every(
    ({ field, state }, index) =>
      field === next[index].field && state === next[index].state,
  );

// `totals` is rebuilt on each render of the list, so it is compared by content.
const arePropsEqual = (previous, next) =>
  Object.keys(next).every(name =>
    name === 'totals'
      ? areTotalsEqual(previous.totals, next.totals)
      : previous[name] === next[name],
  );

const MemoizedFieldView = memo(FieldView, arePropsEqual);

export default MemoizedFieldView;
