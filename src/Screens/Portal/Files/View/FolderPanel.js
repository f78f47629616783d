import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../../Components/Card';
import EmptyState from '../../../../Components/EmptyState';
import DropZone from '../../../../Components/Portal/DropZone';
import useFileDrop from '../../../../Components/Portal/useFileDrop';
import Text from '../../../../Components/Text';
import {
  listFolderContents,
  listFolderUploads,
  listRecentFiles,
} from '../../../../Core/documents/folderTree';
import { selectUploads } from '../../../../Redux/documentSelectors';
import { makeStyles } from '../../../../Themes';
import FolderTile from '../Items/FolderTile';
import FileTable from './FileTable';
import FolderHeader from './FolderHeader';

const RECENT_FILE_COUNT = 10;

/** The opened folder: its path, subfolders, uploads and files. */
const FolderPanel = ({
  node,
  canManage,
  folderActions,
  onOpen,
  onDropFiles,
  onPickFiles,
}) => {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const { dropRef, isDragging } = useFileDrop(onDropFiles, canManage);
  const isSearching = query.trim() !== '';
  const isOverview = !node.folder && !isSearching;
  const { folderNodes, files } = useMemo(
    () =>
      isOverview
        ? {
            folderNodes: node.children,
            files: listRecentFiles(node, RECENT_FILE_COUNT),
          }
        : listFolderContents(node, query),
    [node, query, isOverview],
  );
  const uploads = listFolderUploads(node, query, useSelector(selectUploads));
  const hasRows = files.length + uploads.length > 0;
  const isEmpty = !hasRows && folderNodes.length === 0;

  return (
    <View ref={dropRef} style={styles.filling}>
      <Card
        isPadded={false}
        style={[styles.filling, isDragging && styles.dragTarget]}
      >
        <FolderHeader
          node={node}
          canManage={canManage}
          folderActions={folderActions}
          query={query}
          onChangeQuery={setQuery}
          onOpen={onOpen}
        />
        <ScrollView contentContainerStyle={styles.content}>
          {folderNodes.length > 0 && (
            <View style={styles.tiles}>
              {folderNodes.map(child => (
                <FolderTile
                  key={child.id}
                  node={child}
                  folderActions={folderActions}
                  onOpen={onOpen}
                />
              ))}
            </View>
          )}
          {isOverview && hasRows && (
            <Text variant="bodyStrong" headingLevel={3} style={styles.heading}>
              {t('portal.recent')}
            </Text>
          )}
          {isOverview && !hasRows && (
            <EmptyState
              isCompact
              icon="file-outline"
              title={t('portal.noFiles')}
              message={t('portal.noFilesMessage')}
            />
          )}
          {hasRows && (
            <FileTable
              folderId={node.id}
              files={files}
              uploads={uploads}
              query={query}
            />
          )}
          {isEmpty && isSearching && (
            <EmptyState
              isCompact
              title={t('common:noResults')}
              message={t('search.noResults')}
            />
          )}
          {isEmpty && !isSearching && !canManage && (
            <EmptyState
              isCompact
              icon="folder-outline"
              title={t('folder.empty')}
            />
          )}
          {canManage && !isSearching && (
            <DropZone
              title={t('drop.title')}
              hint={t('drop.hint')}
              isDragging={isDragging}
              onPress={onPickFiles}
              style={styles.dropZone}
            />
          )}
        </ScrollView>
      </Card>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  filling: { flex: 1 },
  dragTarget: { borderColor: colors.primary },
  content: { flexGrow: 1, gap: spacing.sm },
  tiles: {
    display: 'grid',
    gridTemplateColumns: 'repeat(auto-fill, minmax(216px, 1fr))',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
  },
  heading: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  dropZone: { flexGrow: 1, margin: spacing.lg, marginTop: spacing.sm },
}));

export default FolderPanel;
