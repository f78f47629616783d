import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIELD_TYPES } from '../../../Core/form';
import { makeStyles, useTheme } from '../../../Themes';
import FieldError from '../../FieldError';
import IconCircle from '../../IconCircle';
import Text from '../../Text';

/** The label, help text and error around a control: a card in the form, and unframed in the row editor. */
const FieldFrame = ({
  field,
  state,
  error,
  isCell,
  trailing,
  detail,
  isLabelHidden = false,
  children,
}) => {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const styles = useStyles();

  return (
    <View
      style={[
        styles.frame,
        !isCell && styles.card,
        !isCell && error && styles.invalidCard,
      ]}
    >
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          {!isCell && (
            <IconCircle
              icon={FIELD_TYPES[field.type].icon}
              tone={error ? 'danger' : 'primary'}
              size={sizes.fieldIconCircle}
            />
          )}
          <Text
            variant={isCell ? 'label' : 'bodyStrong'}
            style={styles.label}
            accessibilityHint={state.isRequired ? t('required') : undefined}
          >
            {field.label}
            {state.isRequired && (
              <Text variant="bodyStrong" color="danger">
                {'\u00a0*'}
              </Text>
            )}
          </Text>
          {Boolean(detail) && (
            <Text variant="bodySmall" color="textSecondary">
              {detail}
            </Text>
          )}
          {trailing}
        </View>
      )}
      {isLabelHidden && children}
      {Boolean(field.helpText) && (
        <Text variant="caption" color="textSecondary">
          {field.helpText}
        </Text>
      )}
      {!isLabelHidden && children}
      {Boolean(error) && <FieldError message={error} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  frame: { gap: spacing.sm },
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalidCard: { borderColor: colors.danger },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));

export default FieldFrame;
