import { makeStyles } from '../Themes';

/** The box shared by text fields, selects and date fields, with its variants and states. */
const useControlStyles = makeStyles(
  ({ colors, spacing, radii, sizes, typography, density }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.controlHeight,
      paddingHorizontal: spacing.md,
      borderRadius: radii.input,
      borderWidth: sizes.borderWidth,
    },
    filled: {
      backgroundColor: colors.inputFill,
      borderColor: colors.inputFill,
    },
    outline: { backgroundColor: colors.card, borderColor: colors.border },
    // The shadow doubles the border without moving the content.
    focused: {
      backgroundColor: colors.card,
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      backgroundColor: colors.card,
      borderColor: colors.danger,
      boxShadow: `inset 0 0 0 1px ${colors.danger}`,
    },
    disabled: { opacity: 0.6 },
    value: {
      ...(density === 'touch' ? typography.bodyLarge : typography.bodySmall),
      flex: 1,
      minWidth: 0,
    },
  }),
);

export default useControlStyles;
