import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../../Components/Card';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import useRecordName from '../../../../Hooks/useRecordName';
import { makeStyles } from '../../../../Themes';

/** One row of the folder grid. */
const FolderTiles = ({ nodes, columnCount, isFirst, onOpen }) => {
  const { t } = useTranslation('documents');
  const getName = useRecordName();
  const styles = useStyles();

  const renderTile = node => (
    <Card isPadded={false} onPress={() => onOpen(node.id)} style={styles.tile}>
      <Icon name="folder" size={40} color="primary" style={styles.icon} />
      <Text variant="bodyStrong" numberOfLines={3}>
        {getName(node.folder)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('fileCount', { count: node.fileCount })}
      </Text>
    </Card>
  );

  return (
    <View style={[styles.row, !isFirst && styles.followingRow]}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          {nodes[index] && renderTile(nodes[index])}
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  followingRow: { paddingTop: spacing.sm },
  cell: { flex: 1 },
  tile: { flexGrow: 1, padding: spacing.md, paddingTop: spacing.sm },
  icon: { marginLeft: -3, marginBottom: spacing.xs },
}));

export default FolderTiles;
