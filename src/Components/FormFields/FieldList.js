import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../Context/PlatformContext';
import { getColumnTotals } from '../../Core/form';
import { makeStyles } from '../../Themes';
import { contentColumn } from '../Phone/contentColumn';
import FieldView from './FieldView';
import { useFormContext } from './FormContext';
import { isPrefillable } from '../../Core/tasks/prefill';
import useFieldScrolling from './useFieldScrolling';
import useGuardedChange from './useGuardedChange';

/** Maps the id of each table to the calculations that its footer shows. */
const getTotalFieldsByTableId = schema =>
  new Map(
    schema.fields
      .filter(field => field.type === 'table')
      .map(table => [table.id, Object.values(getColumnTotals(schema, table))]),
  );

/** The scrolling list of a form's visible fields. */
const FieldList = ({
  schema,
  fieldStates,
  errorTarget,
  selectedFieldId,
  header,
}) => {
  const { KeyboardContainer } = usePlatform().components;
  const { isPrefill } = useFormContext();
  const { requestChange, dialog } = useGuardedChange();
  const styles = useStyles();
  const { scrollViewRef, contentRef, fieldNodes, scrollToField } =
    useFieldScrolling();

  useEffect(() => {
    scrollToField(errorTarget?.fieldId);
  }, [scrollToField, errorTarget]);
  useEffect(() => {
    scrollToField(selectedFieldId);
  }, [scrollToField, selectedFieldId]);

  const totalFieldsByTableId = useMemo(
    () => getTotalFieldsByTableId(schema),
    [schema],
  );
  const isVisible = field =>
    fieldStates[field.id].isVisible && (!isPrefill || isPrefillable(field));
  const getTotalFields = field =>
    totalFieldsByTableId.get(field.id)?.filter(isVisible);

  const visibleFields = schema.fields.filter(isVisible);
  const sections = visibleFields.filter(field => field.type === 'section');
  const footerFields = new Set(visibleFields.flatMap(getTotalFields));

  const renderField = field => (
    <FieldView
      key={field.id}
      field={field}
      state={fieldStates[field.id]}
      requestChange={requestChange}
      fieldNodes={fieldNodes}
      areErrorsShown={errorTarget !== null}
      errorTarget={errorTarget?.fieldId === field.id ? errorTarget : undefined}
      totals={getTotalFields(field)?.map(totalField => ({
        field: totalField,
        state: fieldStates[totalField.id],
      }))}
      {...(field.type === 'section' && {
        sectionNumber: sections.indexOf(field) + 1,
        sectionCount: sections.length,
      })}
    />
  );

  return (
    <>
      <KeyboardContainer
        ref={scrollViewRef}
        style={styles.scrollView}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {header}
          {visibleFields
            .filter(field => !footerFields.has(field))
            .map(renderField)}
        </View>
      </KeyboardContainer>
      {dialog}
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  scrollView: { flex: 1, backgroundColor: colors.background },
  content: {
    ...contentColumn,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
}));

export default FieldList;
