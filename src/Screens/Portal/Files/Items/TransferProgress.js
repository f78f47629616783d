import { View } from 'react-native';
import IconButton from '../../../../Components/IconButton';
import ProgressBar from '../../../../Components/ProgressBar';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

const TransferProgress = ({ title, progress, cancelLabel, onCancel }) => {
  const styles = useStyles();

  return (
    <View style={styles.cell}>
      <View style={styles.meter}>
        <View style={styles.texts}>
          <Text variant="captionStrong" color="primary">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${Math.floor(progress * 100)}%`}
          </Text>
        </View>
        <ProgressBar value={progress} label={title} />
      </View>
      <IconButton
        icon="close"
        size="small"
        label={cancelLabel}
        onPress={onCancel}
      />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1, gap: spacing.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between' },
}));

export default TransferProgress;
