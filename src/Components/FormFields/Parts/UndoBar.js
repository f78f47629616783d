import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../Themes';
import Button from '../../Button';
import Text from '../../Text';

/** Offers to undo a deletion. It has no timeout and, unlike a toast, is visible inside a sheet. */
const UndoBar = ({ message, onUndo }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="status" style={styles.bar}>
      <Text variant="bodySmall" style={styles.message}>
        {message}
      </Text>
      <Button title={t('undo')} icon="undo" variant="text" onPress={onUndo} />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  message: { flex: 1 },
}));

export default UndoBar;
