import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import ErrorBanner from '../../../../Components/ErrorBanner';
import Page from '../../../../Components/Portal/Page';
import useAction from '../../../../Hooks/useAction';
import useDiscardConfirmation from '../../../../Hooks/useDiscardConfirmation';
import useLeaveGuard from '../../../../Hooks/useLeaveGuard';
import useToast from '../../../../Hooks/useToast';
import { makeStyles } from '../../../../Themes';
import useTaskEditor from '../useTaskEditor';
import PrefillPanel from './PrefillPanel';
import TaskDetails from './TaskDetails';

const TaskEditor = ({
  sourceTask,
  isEditing = false,
  forms,
  onSaved,
  onClose,
}) => {
  const { t } = useTranslation('tasks');
  const { showToast } = useToast();
  const styles = useStyles();
  const editor = useTaskEditor({ sourceTask, isEditing, forms });
  const formRef = useRef(null);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  useLeaveGuard(editor.isChanged);

  const save = useAction(async () => {
    setAreErrorsShown(true);
    if (!formRef.current?.validate() || editor.missingProperties.length > 0) {
      return;
    }
    const task = await editor.saveTask();
    showToast(
      isEditing
        ? t('editor.saved')
        : t('editor.assigned', { name: task.assigneeName }),
    );
    onSaved();
    onClose();
  });

  const confirmDiscard = useDiscardConfirmation(editor.isChanged);
  const requestClose = () => confirmDiscard(onClose);

  return (
    <Page
      title={isEditing ? t('editor.editTitle') : t('editor.newTitle')}
      onBack={requestClose}
      isScrollable={false}
      actions={
        <>
          <Button
            title={t('common:cancel')}
            variant="neutral"
            onPress={requestClose}
          />
          <Button
            title={isEditing ? t('common:save') : t('editor.create')}
            icon="lock-outline"
            isLoading={save.isPending}
            onPress={() => save.run()}
          />
        </>
      }
    >
      <ErrorBanner error={save.error} />
      <View style={styles.columns}>
        <TaskDetails
          editor={editor}
          forms={forms}
          isFormFixed={isEditing}
          areErrorsShown={areErrorsShown}
        />
        <PrefillPanel editor={editor} formRef={formRef} />
      </View>
    </Page>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
}));

export default TaskEditor;
