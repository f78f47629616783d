import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import MoveDialog from '../../../../Components/Portal/MoveDialog';
import {
  getFolderPath,
  listDescendants,
} from '../../../../Core/documents/folderTree';
import useRecordName from '../../../../Hooks/useRecordName';
import useToast from '../../../../Hooks/useToast';
import { selectFolderTree } from '../../../../Redux/documentSelectors';
import {
  selectHasPermission,
  selectIsAdmin,
} from '../../../../Redux/selectors';

const TOP_LEVEL_VALUE = 'top';

const selectManagedNodes = state => {
  const { root } = selectFolderTree(state);
  const nodes = listDescendants(root).filter(node =>
    selectHasPermission(state, 'folder', node.id, 'manage'),
  );
  return selectIsAdmin(state) ? [root, ...nodes] : nodes;
};

/** Offers the folders that the user manages and `isDestination` accepts; null is the top level. */
const FolderMoveDialog = ({ name, isDestination, onMove, onClose }) => {
  const { t } = useTranslation('documents');
  const getName = useRecordName();
  const { showToast } = useToast();
  const nodes = useSelector(selectManagedNodes, shallowEqual);

  const options = nodes.filter(isDestination).map(node => ({
    value: node.id ?? TOP_LEVEL_VALUE,
    icon: node.folder ? 'folder' : 'home-outline',
    label:
      getFolderPath(node)
        .map(({ folder }) => getName(folder))
        .join(' › ') || t('move.topLevel'),
  }));

  const handleMove = async value => {
    await onMove(value === TOP_LEVEL_VALUE ? null : value);
    showToast(t('move.done', { name }));
  };

  return (
    <MoveDialog
      title={t('move.title', { name })}
      message={t('move.message')}
      label={t('move.destination')}
      options={options}
      onMove={handleMove}
      onClose={onClose}
    />
  );
};

export default FolderMoveDialog;
