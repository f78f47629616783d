import FieldFrame from './Parts/FieldFrame';
import OptionsControl from './Parts/OptionsControl';

const ChoiceField = props => {
  const { field, state, error, onChange } = props;

  return (
    <FieldFrame {...props}>
      <OptionsControl
        field={field}
        selectedOptions={state.value ? [state.value] : []}
        isInvalid={Boolean(error)}
        onChange={([option]) => onChange(option)}
      />
    </FieldFrame>
  );
};

export default ChoiceField;
