import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../../../Components/Icon';
import SidePanel from '../../../../Components/Portal/SidePanel';
import SidePanelRow from '../../../../Components/Portal/SidePanelRow';
import Touchable from '../../../../Components/Touchable';
import {
  getFolderPath,
  listDescendants,
} from '../../../../Core/documents/folderTree';
import useRecordName from '../../../../Hooks/useRecordName';
import { selectIsAdmin } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import AccessSummary from '../../AccessSummary';

const INDENT_WIDTH = 18;
const MAX_INDENTED_DEPTH = 5;

const FolderTreePanel = ({ root, openedNode, onOpen }) => {
  const { t } = useTranslation('documents');
  const getName = useRecordName();
  const isAdmin = useSelector(selectIsAdmin);
  const styles = useStyles();
  const [expandedById, setExpandedById] = useState({});
  const pathIds = getFolderPath(openedNode).map(node => node.id);
  const joinedPathIds = pathIds.join();

  useEffect(() => {
    const entries = joinedPathIds.split(',').map(id => [id, true]);
    setExpandedById(current => ({
      ...current,
      ...Object.fromEntries(entries),
    }));
  }, [joinedPathIds]);

  const renderRow = node => {
    const name = getName(node.folder);
    const hasChildren = node.children.length > 0;
    const isExpanded = hasChildren && Boolean(expandedById[node.id]);
    const indent = {
      marginLeft: (Math.min(node.depth, MAX_INDENTED_DEPTH) - 1) * INDENT_WIDTH,
    };
    const toggle = hasChildren ? (
      <Touchable
        aria-label={t('folder.subfoldersOf', { name })}
        aria-expanded={isExpanded}
        onPress={() =>
          setExpandedById({ ...expandedById, [node.id]: !isExpanded })
        }
        style={[styles.toggle, indent]}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={18} />
      </Touchable>
    ) : (
      <View style={[styles.toggle, indent]} />
    );
    return (
      <SidePanelRow
        key={node.id}
        leading={toggle}
        icon={isExpanded ? 'folder-open' : 'folder'}
        title={name}
        count={node.fileCount}
        isSelected={node === openedNode}
        onPress={() => onOpen(node.id)}
      />
    );
  };

  const footer = isAdmin && openedNode.folder && (
    <AccessSummary
      name={getName(openedNode.folder)}
      targetType="folder"
      targetIds={pathIds}
    />
  );

  return (
    <SidePanel title={t('folders')} footer={footer}>
      <SidePanelRow
        icon="folder-multiple"
        title={t('allFolders')}
        count={root.fileCount}
        isSelected={openedNode === root}
        onPress={() => onOpen(null)}
      />
      {listDescendants(root, node => expandedById[node.id]).map(renderRow)}
    </SidePanel>
  );
};

const useStyles = makeStyles(({ radii, sizes }) => ({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: sizes.controlHeight,
    borderRadius: radii.input,
    outlineOffset: -2,
  },
}));

export default FolderTreePanel;
