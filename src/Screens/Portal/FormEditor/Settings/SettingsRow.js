import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../../Themes';

/** Controls of equal width side by side, which wrap in a narrow panel. */
const SettingsRow = ({ children }) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flex: 1, minWidth: 130 },
}));

export default SettingsRow;
