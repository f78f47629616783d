import FieldFrame from './Parts/FieldFrame';
import FieldTextInput from './Parts/FieldTextInput';

/** The `text` and `multilineText` field types. */
const TextInputField = props => (
  <FieldFrame {...props}>
    <FieldTextInput
      fieldProps={props}
      multiline={props.field.type === 'multilineText'}
    />
  </FieldFrame>
);

export default TextInputField;
