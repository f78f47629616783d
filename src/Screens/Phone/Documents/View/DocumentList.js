import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../../../Components/EmptyState';
import ListHeading from '../../../../Components/Phone/ListHeading';
import {
  listFolderContents,
  listFolderUploads,
} from '../../../../Core/documents/folderTree';
import { selectCopy, selectUploads } from '../../../../Redux/documentSelectors';
import { makeStyles } from '../../../../Themes';
import useListQuery from '../../useListQuery';
import useManualSync from '../../useManualSync';
import FileRow from '../Items/FileRow';
import FolderTiles from '../Items/FolderTiles';
import UploadRow from '../Items/UploadRow';
import { getColumnCount, listDocumentItems } from '../listItems';
import useFileOpener from '../useFileOpener';

const FilesHeading = ({ files }) => {
  const { t } = useTranslation('documents');
  const count = useSelector(
    state => files.filter(file => selectCopy(state, file.id)).length,
  );
  return (
    <ListHeading
      title={t('files')}
      count={files.length}
      detail={t('onDevice', { count })}
    />
  );
};

const EmptyList = ({ node, query }) => {
  const { t } = useTranslation('documents');
  if (query.trim()) {
    return (
      <EmptyState
        title={t('common:noResults')}
        message={t('search.noResults')}
      />
    );
  }
  return node.folder ? (
    <EmptyState
      icon="folder-outline"
      title={t('folder.empty')}
      message={t('folder.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="folder-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
};

/** The contents of `node`, or the matches of `query` below it. */
const DocumentList = ({ node, query, onOpenFolder }) => {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const sync = useManualSync();
  const openFile = useFileOpener();
  const listQuery = useListQuery(query);
  const allUploads = useSelector(selectUploads);

  const contents = useMemo(
    () => listFolderContents(node, listQuery),
    [node, listQuery],
  );
  const columnCount = getColumnCount(contents.folderNodes, width / fontScale);
  const items = useMemo(() => {
    const uploads = listFolderUploads(node, listQuery, allUploads);
    return listDocumentItems({ ...contents, uploads, columnCount });
  }, [contents, allUploads, node, listQuery, columnCount]);

  const renderItem = ({ item }) => {
    switch (item.type) {
      case 'tiles':
        return (
          <FolderTiles
            nodes={item.nodes}
            isFirst={item.isFirst}
            columnCount={columnCount}
            onOpen={onOpenFolder}
          />
        );
      case 'upload':
        return <UploadRow upload={item.record} position={item.position} />;
      case 'file':
        return (
          <FileRow
            file={item.record}
            position={item.position}
            isFolderShown={item.record.folderId !== node.id}
            onOpen={openFile}
          />
        );
      default:
        return item.key === 'files' ? (
          <FilesHeading files={contents.files} />
        ) : (
          <ListHeading title={t(item.key)} count={item.count} />
        );
    }
  };

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListEmptyComponent={<EmptyList node={node} query={listQuery} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      refreshing={sync.isPending}
      onRefresh={sync.run}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));

export default DocumentList;
