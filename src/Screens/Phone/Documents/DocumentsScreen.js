import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import OfflineBanner from '../../../Components/Phone/OfflineBanner';
import Screen from '../../../Components/Phone/Screen';
import SearchField from '../../../Components/SearchField';
import { usePlatform } from '../../../Context/PlatformContext';
import { uploadFiles } from '../../../Controllers/documents/uploads';
import useReplacementConfirmation from '../../../Hooks/useReplacementConfirmation';
import useToast from '../../../Hooks/useToast';
import { selectFolderTree } from '../../../Redux/documentSelectors';
import { selectHasPermission } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import FirstSyncGate from '../../FirstSyncGate';
import Breadcrumbs from './View/Breadcrumbs';
import DocumentList from './View/DocumentList';

const useAndroidBackButton = onPress =>
  useFocusEffect(
    useCallback(() => {
      if (!onPress || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onPress]),
  );

const DocumentsScreen = () => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const { pickers } = usePlatform();
  const { showErrorToast } = useToast();
  const confirmReplacement = useReplacementConfirmation();
  const styles = useStyles();
  const [folderId, setFolderId] = useState(null);
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);

  const { root, nodesById } = useSelector(selectFolderTree);
  const node = nodesById.get(folderId) ?? root;
  const isSearching = query !== null;
  const canUpload = useSelector(
    state =>
      node !== root && selectHasPermission(state, 'folder', node.id, 'manage'),
  );

  const openFolder = id => {
    setQuery(null);
    setFolderId(id);
  };
  const goBack = () => openFolder(isSearching ? node.id : node.parent.id);
  const onBack = isSearching || node !== root ? goBack : undefined;
  useAndroidBackButton(onBack);

  const pickAndUpload = async () => {
    const pickedFiles = await pickers.pickDocuments({ isMultiple: true });
    await dispatch(
      uploadFiles({ folderId: node.id, pickedFiles, confirmReplacement }),
    );
  };

  const actions = [
    canUpload && {
      icon: 'tray-arrow-up',
      label: t('upload.action'),
      onPress: () => pickAndUpload().catch(showErrorToast),
    },
    root.children.length > 0 && {
      icon: 'magnify',
      label: t('common:search'),
      onPress: () => setQuery(''),
    },
  ].filter(Boolean);

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      actions={isSearching ? [] : actions}
      banner={
        <>
          <OfflineBanner message={t('offline')} />
          {!isSearching && node !== root && (
            <Breadcrumbs node={node} onOpen={openFolder} />
          )}
        </>
      }
    >
      <FirstSyncGate skeletonStyle={styles.skeleton}>
        {isSearching && (
          <SearchField
            autoFocus
            placeholder={t('search.all')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        )}
        <DocumentList
          key={isSearching ? 'search' : node.id}
          node={isSearching ? root : node}
          query={query ?? ''}
          onOpenFolder={openFolder}
        />
      </FirstSyncGate>
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  skeleton: { margin: spacing.lg },
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}));

export default DocumentsScreen;
