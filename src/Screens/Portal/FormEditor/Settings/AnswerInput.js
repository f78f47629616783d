import { useMemo } from 'react';
import DateField from '../../../../Components/Portal/DateField';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import { FIELD_TYPES } from '../../../../Core/form';
import NumberSettingField from './NumberSettingField';

/** Enters a possible answer of `field`: a default, or the operand of a comparison. */
const AnswerInput = ({
  field,
  value,
  onChange,
  isMultiple,
  ...controlProps
}) => {
  const { valueKind } = FIELD_TYPES[field.type];
  const options = useMemo(
    () =>
      field.options &&
      [...new Set(field.options)]
        .filter(Boolean)
        .map(option => ({ value: option, label: option })),
    [field.options],
  );

  if (options) {
    return (
      <Select
        options={options}
        isMultiple={isMultiple}
        value={value}
        onChange={onChange}
        {...controlProps}
      />
    );
  }
  if (valueKind === 'number') {
    return (
      <NumberSettingField
        value={value}
        suffix={field.unit}
        onChange={onChange}
        {...controlProps}
      />
    );
  }
  if (valueKind === 'date' || valueKind === 'time') {
    return (
      <DateField
        mode={valueKind}
        value={value ?? null}
        onChange={onChange}
        {...controlProps}
      />
    );
  }
  return (
    <TextField value={value ?? ''} onChangeText={onChange} {...controlProps} />
  );
};

export default AnswerInput;
