import { useWindowDimensions, View } from 'react-native';
import ErrorBoundary from '../../../../Components/ErrorBoundary';
import { locateField, moveField } from '../../../../Core/form/editing';
import { makeStyles } from '../../../../Themes';
import DragArea from '../DragAndDrop/DragArea';
import { useEditor } from '../EditorContext';
import useFieldActions from '../useFieldActions';
import FieldList from './FieldList';
import Palette from './Palette';
import PhonePreview from './PhonePreview';
import SettingsPanel from './SettingsPanel';

const MIN_REGULAR_WINDOW_WIDTH = 1360;

/** The panes of the editor. The preview replaces the palette, and in a narrow window the list too. */
const Workspace = ({ isPreviewShown }) => {
  const styles = useStyles();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const { schema, selection, editSchema } = useEditor();
  const { handleAdd } = useFieldActions();

  const addAfterSelection = type => {
    const anchor = selection?.table
      ? locateField(schema, selection.table.id)
      : selection;
    handleAdd(type, anchor ? anchor.index + 1 : schema.fields.length);
  };

  const handleDrop = ({ type, field }, index) =>
    field
      ? editSchema(current => moveField(current, field.id, index))
      : handleAdd(type, index);

  return (
    <View style={styles.workspace}>
      <DragArea onDrop={handleDrop}>
        {!isPreviewShown && (
          <Palette isCompact={isCompact} onAdd={addAfterSelection} />
        )}
        {!(isPreviewShown && isCompact) && <FieldList />}
      </DragArea>
      {isPreviewShown && (
        <View style={isCompact ? styles.fillingPreview : styles.preview}>
          {/* A failure in the preview must not unmount the unsaved form. */}
          <ErrorBoundary>
            <PhonePreview />
          </ErrorBoundary>
        </View>
      )}
      <SettingsPanel isCompact={isCompact} />
    </View>
  );
};

const useStyles = makeStyles(() => ({
  workspace: { flex: 1, flexDirection: 'row' },
  preview: { width: 400 },
  fillingPreview: { flex: 1 },
}));

export default Workspace;
