import TextField from '../../TextField';

/** The text box of a field, labelled for assistive technology. Other properties go to TextField. */
const FieldTextInput = ({ fieldProps, ...textFieldProps }) => (
  <TextField
    label={fieldProps.field.label}
    isLabelHidden
    isRequired={fieldProps.state.isRequired}
    isInvalid={Boolean(fieldProps.error)}
    value={fieldProps.state.value ?? ''}
    onChangeText={fieldProps.onChange}
    {...fieldProps.focusHandlers}
    {...textFieldProps}
  />
);

export default FieldTextInput;
