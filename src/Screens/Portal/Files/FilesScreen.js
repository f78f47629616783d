import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import EmptyState from '../../../Components/EmptyState';
import Page from '../../../Components/Portal/Page';
import { usePlatform } from '../../../Context/PlatformContext';
import { uploadFiles } from '../../../Controllers/documents/uploads';
import { MAX_FOLDER_DEPTH } from '../../../Core/limits';
import useReplacementConfirmation from '../../../Hooks/useReplacementConfirmation';
import useToast from '../../../Hooks/useToast';
import { selectFolderTree } from '../../../Redux/documentSelectors';
import {
  selectCanManage,
  selectIsAdmin,
  selectIsTrialEnded,
} from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import FirstSyncGate from '../../FirstSyncGate';
import useFolderActions from './useFolderActions';
import FolderPanel from './View/FolderPanel';
import FolderTreePanel from './View/FolderTreePanel';

const FilesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const { pickers } = usePlatform();
  const { showErrorToast } = useToast();
  const confirmReplacement = useReplacementConfirmation();
  const styles = useStyles();

  const { root, nodesById } = useSelector(selectFolderTree);
  const node = nodesById.get(route.params?.folderId) ?? root;
  const isAdmin = useSelector(selectIsAdmin);
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const canManage = useSelector(
    state => node !== root && selectCanManage(state, 'folder', node.id),
  );
  const canCreateFolder = (isAdmin && !isTrialEnded) || canManage;

  const openFolder = folderId =>
    navigation.setParams({ folderId: folderId ?? undefined });
  const folderActions = useFolderActions({ openedNode: node, openFolder });
  const createFolder = () => folderActions.create(node);

  const upload = pickedFiles =>
    dispatch(
      uploadFiles({ folderId: node.id, pickedFiles, confirmReplacement }),
    ).catch(showErrorToast);
  const pickFiles = () =>
    pickers.pickDocuments({ isMultiple: true }).then(upload, showErrorToast);

  const actions = (
    <>
      {canCreateFolder && (
        <Button
          title={t('folder.new')}
          icon="folder-plus-outline"
          variant={canManage ? 'neutral' : 'primary'}
          isDisabled={node.depth >= MAX_FOLDER_DEPTH}
          onPress={createFolder}
        />
      )}
      {canManage && (
        <Button
          title={t('upload.action')}
          icon="tray-arrow-up"
          onPress={pickFiles}
        />
      )}
    </>
  );

  return (
    <Page
      title={t('portal.title')}
      subtitle={t('portal.subtitle')}
      actions={actions}
      isScrollable={false}
    >
      <FirstSyncGate>
        {root.children.length === 0 ? (
          <Card style={styles.filling}>
            <EmptyState
              icon="folder-outline"
              title={t(isAdmin ? 'portal.emptyTitle' : 'empty.title')}
              message={t(isAdmin ? 'portal.emptyMessage' : 'empty.message')}
              action={
                canCreateFolder && {
                  title: t('folder.createFirst'),
                  onPress: createFolder,
                }
              }
            />
          </Card>
        ) : (
          <View style={styles.panels}>
            <FolderTreePanel
              root={root}
              openedNode={node}
              onOpen={openFolder}
            />
            <FolderPanel
              key={node.id}
              node={node}
              canManage={canManage}
              folderActions={folderActions}
              onOpen={openFolder}
              onDropFiles={upload}
              onPickFiles={pickFiles}
            />
          </View>
        )}
      </FirstSyncGate>
      {folderActions.dialog}
    </Page>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  filling: { flex: 1 },
  panels: { flex: 1, flexDirection: 'row', gap: spacing.lg },
}));

export default FilesScreen;
