import FieldFrame from './Parts/FieldFrame';
import OptionsControl from './Parts/OptionsControl';

const MultipleChoiceField = props => {
  const { field, state, error, onChange } = props;
  const selectedOptions = state.value ?? [];

  return (
    <FieldFrame {...props}>
      <OptionsControl
        isMultiple
        field={field}
        selectedOptions={selectedOptions}
        isInvalid={Boolean(error)}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

export default MultipleChoiceField;
