import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../Themes';
import IconButton from '../../IconButton';

/** Puts a clear button beside a control while `isClearable` is true. */
const Clearable = ({ label, isClearable, onClear, children }) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.control}>{children}</View>
      {isClearable && (
        <IconButton
          icon="close"
          label={t('clearField', { label })}
          onPress={onClear}
          style={styles.button}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  control: { flex: 1 },
  button: { marginRight: -spacing.sm },
}));

export default Clearable;
