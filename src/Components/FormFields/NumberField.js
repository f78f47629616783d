import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { getNumberInputText } from '../../Core/form';
import { makeStyles } from '../../Themes';
import IconButton from '../IconButton';
import FieldFrame from './Parts/FieldFrame';
import FieldTextInput from './Parts/FieldTextInput';
import useValueText from './useValueText';

// The iOS decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const NumberField = props => {
  const { field, state, onChange } = props;
  const { t } = useTranslation('fill');
  const { locale } = useValueText();
  const styles = useStyles();
  const min = field.min ?? -Infinity;
  const max = field.max ?? Infinity;
  const hasStepper = field.decimalPlaces === 0;

  const addStep = step =>
    onChange(
      Math.min(Math.max(Math.round(state.answer ?? 0) + step, min), max),
    );

  return (
    <FieldFrame {...props}>
      <View style={styles.row}>
        {hasStepper && (
          <IconButton
            icon="minus"
            variant="tonal"
            color="primary"
            label={t('number.decrease', { label: field.label })}
            isDisabled={state.answer <= min}
            onPress={() => addStep(-1)}
          />
        )}
        <FieldTextInput
          fieldProps={props}
          value={getNumberInputText(state.value, locale)}
          onChangeText={text => onChange(text ? { text, locale } : undefined)}
          keyboardType={min >= 0 ? 'decimal-pad' : SIGNED_KEYBOARD_TYPE}
          autoCorrect={false}
          suffix={field.unit}
          style={styles.input}
          inputStyle={hasStepper && styles.centredText}
        />
        {hasStepper && (
          <IconButton
            icon="plus"
            variant="tonal"
            color="primary"
            label={t('number.increase', { label: field.label })}
            isDisabled={state.answer >= max}
            onPress={() => addStep(1)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
  centredText: { textAlign: 'center' },
}));

export default NumberField;
