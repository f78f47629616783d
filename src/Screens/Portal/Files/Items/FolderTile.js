import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../../Components/Card';
import Icon from '../../../../Components/Icon';
import Menu from '../../../../Components/Portal/Menu';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import useRecordName from '../../../../Hooks/useRecordName';
import { selectCanManage } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';

const FolderTile = ({ node, folderActions, onOpen }) => {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const name = useRecordName()(node.folder);
  const canManage = useSelector(state =>
    selectCanManage(state, 'folder', node.id),
  );

  const menuItems = [
    {
      title: t('common:rename'),
      icon: 'pencil-outline',
      onPress: () => folderActions.rename(node),
    },
    !node.folder.isUnreadable && {
      title: t('common:move'),
      icon: 'folder-move-outline',
      onPress: () => folderActions.move(node),
    },
    {
      title: t('common:delete'),
      icon: 'trash-can-outline',
      isDanger: true,
      onPress: () => folderActions.remove(node),
    },
  ];

  return (
    <Card isPadded={false} style={styles.tile}>
      <Touchable
        onPress={() => onOpen(node.id)}
        hoverStyle={styles.hovered}
        style={styles.target}
      >
        <Icon name="folder" size={36} color="primary" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('fileCount', { count: node.fileCount })}
          </Text>
        </View>
      </Touchable>
      {canManage && (
        <View style={styles.menu}>
          <Menu label={t('common:moreActions', { name })} items={menuItems} />
        </View>
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  tile: { justifyContent: 'center' },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 66,
    paddingLeft: spacing.md,
    paddingRight: 40,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  hovered: { backgroundColor: colors.inputFill },
  texts: { flex: 1, hyphens: 'auto' },
  menu: { position: 'absolute', right: spacing.sm },
}));

export default FolderTile;
