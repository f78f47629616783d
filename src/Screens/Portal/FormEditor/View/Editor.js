import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { checkFormIsShared } from '../../../../Controllers/team/permissions';
import { validateSchema } from '../../../../Core/form';
import useAction from '../../../../Hooks/useAction';
import useDocumentTitle from '../../../../Hooks/useDocumentTitle';
import useLeaveGuard from '../../../../Hooks/useLeaveGuard';
import useToast from '../../../../Hooks/useToast';
import { selectIsTrialEnded } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import ShareFormDialog from '../../Team/ShareFormDialog';
import { EditorContext } from '../EditorContext';
import useEditorShortcuts from '../useEditorShortcuts';
import useEditorState from '../useEditorState';
import useFormStorage from '../useFormStorage';
import ConflictDialog from './ConflictDialog';
import EditorBanners from './EditorBanners';
import EditorHeader from './EditorHeader';
import Workspace from './Workspace';

/** Edits, saves and publishes a form. `loaded` is the result of `loadFormForEditing`. */
const Editor = ({ loaded, onBack }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const storage = useFormStorage(loaded);
  const { form, publishedSchema, content: storedContent } = storage.stored;
  const editor = useEditorState(storedContent, publishedSchema);
  const { content } = editor;
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  const [isShareDialogOpen, setIsShareDialogOpen] = useState(false);
  const isDirty = content !== storedContent;

  useDocumentTitle(content.name);
  useLeaveGuard(isDirty);

  const writeContent = async options => {
    if (content.name.trim() === '') {
      editor.selectField(null);
      showToast(t('settings.nameMissing'));
      return;
    }
    const writtenForm = await storage.write(content, options);
    if (writtenForm && options.isPublishing) {
      showToast(t('published', { version: writtenForm.version }));
      // Sharing is only an offer, so a failed check does not fail the publication.
      const isShared = await dispatch(checkFormIsShared(form.id)).catch(
        () => true,
      );
      setIsShareDialogOpen(!isShared);
    } else if (writtenForm) {
      showToast(t('draftSaved'));
    }
  };

  const saving = useAction(
    () =>
      isDirty
        ? writeContent({ isPublishing: false })
        : showToast(t('nothingToSave')),
    { isErrorToasted: true },
  );

  const publishing = useAction(
    async () => {
      const [problem] = validateSchema(content.schema);
      editor.setAreAllProblemsShown(Boolean(problem));
      if (problem) {
        editor.selectField(problem.columnId ?? problem.fieldId);
      } else {
        await writeContent({ isPublishing: true });
      }
    },
    { isErrorToasted: true },
  );

  // Loading is an ordinary edit, so Undo returns to the user's own content.
  const loadLatest = async () => {
    const latest = await storage.reload();
    editor.editContent(() => latest.content);
    storage.clearConflict();
  };

  const overwrite = async () =>
    writeContent({ ...storage.conflict, base: await storage.reload() });

  useEditorShortcuts({
    onSave: saving.run,
    onUndo: editor.undo,
    onRedo: editor.redo,
  });

  return (
    <EditorContext.Provider value={editor}>
      <View style={styles.editor}>
        <EditorHeader
          form={form}
          isDirty={isDirty}
          isLocked={isTrialEnded}
          isPreviewShown={isPreviewShown}
          onPreviewChange={setIsPreviewShown}
          saving={saving}
          publishing={publishing}
          onBack={onBack}
        />
        <EditorBanners isArchived={form.status === 'archived'} />
        <Workspace isPreviewShown={isPreviewShown} />
      </View>
      {storage.conflict && (
        <ConflictDialog
          onLoadLatest={loadLatest}
          onOverwrite={overwrite}
          onClose={storage.clearConflict}
        />
      )}
      <ShareFormDialog
        formId={form.id}
        isVisible={isShareDialogOpen}
        onClose={() => setIsShareDialogOpen(false)}
      />
    </EditorContext.Provider>
  );
};

const useStyles = makeStyles(() => ({ editor: { flex: 1 } }));

export default Editor;
