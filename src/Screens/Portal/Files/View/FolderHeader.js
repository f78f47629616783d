import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import IconButton from '../../../../Components/IconButton';
import SearchField from '../../../../Components/SearchField';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { getFolderPath } from '../../../../Core/documents/folderTree';
import useRecordName from '../../../../Hooks/useRecordName';
import { makeStyles } from '../../../../Themes';

const FolderHeader = ({
  node,
  canManage,
  folderActions,
  query,
  onChangeQuery,
  onOpen,
}) => {
  const { t } = useTranslation('documents');
  const getName = useRecordName();
  const styles = useStyles();
  const ancestors = getFolderPath(node).slice(0, -1);

  const renderAction = (icon, label, action) => (
    <IconButton
      icon={icon}
      size="small"
      label={label}
      onPress={() => action(node)}
    />
  );

  return (
    <View style={styles.header}>
      <View style={styles.path}>
        {ancestors.map(({ id, folder }) => (
          <Fragment key={id}>
            <Touchable
              role="link"
              onPress={() => onOpen(id)}
              style={styles.ancestor}
            >
              <Text variant="bodyLarge" color="primary" numberOfLines={1}>
                {getName(folder)}
              </Text>
            </Touchable>
            <Icon name="chevron-right" size={18} />
          </Fragment>
        ))}
        <Text
          variant="header"
          headingLevel={2}
          numberOfLines={1}
          style={styles.name}
        >
          {node.folder ? getName(node.folder) : t('allFolders')}
        </Text>
        {canManage && (
          <View style={styles.actions}>
            {renderAction(
              'pencil-outline',
              t('folder.rename'),
              folderActions.rename,
            )}
            {!node.folder.isUnreadable &&
              renderAction(
                'folder-move-outline',
                t('folder.move'),
                folderActions.move,
              )}
            {renderAction(
              'trash-can-outline',
              t('folder.delete'),
              folderActions.remove,
            )}
          </View>
        )}
      </View>
      <SearchField
        placeholder={t(node.folder ? 'search.folder' : 'search.all')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
  path: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  ancestor: { maxWidth: 180 },
  name: { maxWidth: 320 },
  actions: { flexDirection: 'row' },
  search: { flexGrow: 1, width: 256 },
}));

export default FolderHeader;
