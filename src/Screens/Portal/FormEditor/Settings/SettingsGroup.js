import { View } from 'react-native';
import { makeStyles } from '../../../../Themes';

/** Related settings below a hairline. */
const SettingsGroup = ({ label, children }) => {
  const styles = useStyles();

  return (
    <View role={label && 'group'} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  group: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderTopWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
}));

export default SettingsGroup;
