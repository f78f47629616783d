import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Menu from '../../../../Components/Portal/Menu';
import StatusPill from '../../../../Components/StatusPill';
import Text from '../../../../Components/Text';
import useRecordName from '../../../../Hooks/useRecordName';
import { selectCanManage } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import TransferProgress from './TransferProgress';

const FileStatusCell = ({ file, fileActions }) => {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const name = useRecordName()(file);
  const canManage = useSelector(state =>
    selectCanManage(state, 'folder', file.folderId),
  );
  const download = fileActions.downloads[file.id];
  const isReadable = !file.isUnreadable;

  if (download) {
    return (
      <TransferProgress
        title={t('download.running')}
        progress={download.progress}
        cancelLabel={t('download.cancel', { name })}
        onCancel={download.cancel}
      />
    );
  }

  const createItem = (title, icon, action) => ({
    title,
    icon,
    onPress: () => action(file),
  });
  const menuItems = [
    isReadable &&
      createItem(t('common:download'), 'tray-arrow-down', fileActions.download),
    canManage &&
      createItem(
        t('file.replace'),
        'file-replace-outline',
        fileActions.replace,
      ),
    canManage &&
      createItem(t('common:rename'), 'pencil-outline', fileActions.rename),
    canManage &&
      isReadable &&
      createItem(t('common:move'), 'folder-move-outline', fileActions.move),
    canManage && {
      ...createItem(
        t('common:delete'),
        'trash-can-outline',
        fileActions.remove,
      ),
      isDanger: true,
    },
  ];

  return (
    <View style={styles.cell}>
      <View>
        {isReadable ? (
          <StatusPill
            tone="success"
            icon="lock-outline"
            label={t('file.encrypted')}
          />
        ) : (
          <StatusPill tone="danger" label={t('common:unreadable')} />
        )}
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.version}
      >
        {t('file.version', { version: file.version })}
      </Text>
      {menuItems.some(Boolean) && (
        <Menu label={t('common:moreActions', { name })} items={menuItems} />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  version: { flex: 1 },
}));

export default FileStatusCell;
