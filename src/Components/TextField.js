import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../Themes';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import useControlStyles from './useControlStyles';

/** A labelled text input. Props that are not listed go to the TextInput. */
const TextField = ({
  label,
  isLabelHidden,
  error,
  hint,
  isRequired,
  isInvalid = Boolean(error),
  icon,
  suffix,
  trailing,
  isPassword,
  isMono,
  isDisabled,
  variant = 'filled',
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) => {
  const { t } = useTranslation('common');
  const { colors, mode } = useTheme();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordProps = isPassword && {
    secureTextEntry: !isPasswordVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
  };

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field
      label={isLabelHidden ? null : label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      descriptionId={descriptionId}
      style={style}
    >
      <View
        style={[
          controlStyles.box,
          controlStyles[variant],
          isFocused && controlStyles.focused,
          isInvalid && controlStyles.invalid,
          isDisabled && controlStyles.disabled,
          Boolean(isPassword || trailing) && styles.boxWithButton,
          boxStyle,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="primary" />}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-required={isRequired}
          aria-disabled={isDisabled}
          aria-describedby={error || hint ? descriptionId : undefined}
          readOnly={isDisabled}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={mode}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            controlStyles.value,
            styles.input,
            inputProps.multiline && styles.multiline,
            isMono && styles.mono,
            inputStyle,
          ]}
          {...passwordProps}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="bodyStrong" color="textSecondary">
            {suffix}
          </Text>
        )}
        {isPassword && (
          <IconButton
            size="small"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'hideCharacters' : 'showCharacters')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
};

const useStyles = makeStyles(({ colors, spacing, fonts }) => ({
  boxWithButton: { paddingRight: spacing.xs },
  input: {
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  mono: { fontFamily: fonts.mono, fontSize: 14 },
}));

export default TextField;
