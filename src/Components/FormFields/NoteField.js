import Text from '../Text';
import FieldFrame from './Parts/FieldFrame';

const NoteField = props => (
  <FieldFrame {...props} isLabelHidden={!props.field.label}>
    {Boolean(props.field.text) && (
      <Text color="textSecondary">{props.field.text}</Text>
    )}
  </FieldFrame>
);

export default NoteField;
