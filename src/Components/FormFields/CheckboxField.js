import Checkbox from '../Checkbox';
import FieldFrame from './Parts/FieldFrame';

const CheckboxField = props => {
  const { field, state, onChange } = props;

  return (
    <FieldFrame {...props} isLabelHidden>
      <Checkbox
        label={state.isRequired ? `${field.label}\u00a0*` : field.label}
        isChecked={state.value === true}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

export default CheckboxField;
