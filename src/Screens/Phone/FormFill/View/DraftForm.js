import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import FormRenderer from '../../../../Components/FormFields/FormRenderer';
import ActionMenu from '../../../../Components/Phone/ActionMenu';
import Screen from '../../../../Components/Phone/Screen';
import {
  saveDraft,
  submitDraft,
  updateDraft,
} from '../../../../Controllers/drafts';
import { getTitle } from '../../../../Core/form';
import useAction from '../../../../Hooks/useAction';
import useToast from '../../../../Hooks/useToast';
import { selectFormContacts } from '../../../../Redux/formContactSelectors';
import useDeleteOutboxItem from '../../useDeleteOutboxItem';
import useDraftAttachments from '../useDraftAttachments';
import useUnsavedDraftGuard from '../useUnsavedDraftGuard';
import DraftNotices from './DraftNotices';
import SaveFailureBanner from './SaveFailureBanner';
import SaveStatus from './SaveStatus';

/** An open draft. It owns the live values and hands each change to the draft's autosave. */
const DraftForm = ({ draft, navigation }) => {
  const { id, schema, formName } = draft;
  const { t } = useTranslation('fill');
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const contacts = useSelector(state => selectFormContacts(state, schema));
  const { attachments, isCapturing } = useDraftAttachments(id);
  const allowLeave = useUnsavedDraftGuard(navigation, id, { isCapturing });
  const formRef = useRef(null);
  const [values, setValues] = useState(draft.values);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const changeValues = nextValues => {
    setValues(nextValues);
    dispatch(updateDraft(id, { values: nextValues }));
  };

  const changeOpenRow = useCallback(
    openRow => dispatch(updateDraft(id, { editorState: { openRow } })),
    [dispatch, id],
  );

  const goToOutbox = () => {
    allowLeave();
    Keyboard.dismiss();
    navigation.popTo('Home', {
      screen: 'Outbox',
      params: { latestItemId: id },
    });
  };

  const save = useAction(
    async () => {
      await dispatch(saveDraft(id));
      showToast(t('draftSaved'));
      goToOutbox();
    },
    { isErrorToasted: true },
  );

  const submit = useAction(
    async () => {
      if (formRef.current.validate()) {
        await dispatch(submitDraft(id));
        goToOutbox();
      }
    },
    { isErrorToasted: true },
  );

  const deletion = useDeleteOutboxItem(() => {
    allowLeave();
    navigation.goBack();
  });

  const menuActions = [
    {
      icon: 'clipboard-check-outline',
      label: t('menu.check'),
      description: t('menu.checkHint'),
      onPress: () => formRef.current.validate() && showToast(t('menu.isValid')),
    },
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('outbox:actions.deleteDraft'),
      onPress: () =>
        deletion.run({
          id,
          state: 'draft',
          formName,
          title: getTitle(schema, values),
        }),
    },
  ];

  return (
    <Screen
      title={formName}
      subtitle={t(draft.correction ? 'correctionVersion' : 'version', {
        version: draft.formVersion,
      })}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'dots-vertical',
          label: t('common:actions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      banner={<SaveFailureBanner draftId={id} />}
      isFullWidth
      footer={
        <>
          <Button
            title={t('saveDraft')}
            variant="outline"
            isLoading={save.isPending}
            isDisabled={submit.isPending || isCapturing}
            style={styles.saveButton}
            onPress={() => save.run()}
          />
          <Button
            title={t('submit')}
            icon="lock-outline"
            isLoading={submit.isPending}
            isDisabled={isCapturing}
            style={styles.submitButton}
            onPress={() => submit.run()}
          />
        </>
      }
    >
      <FormRenderer
        ref={formRef}
        schema={schema}
        values={values}
        onChange={changeValues}
        attachments={attachments}
        isCapturing={isCapturing}
        contacts={contacts}
        mode={draft.correction ? 'correction' : 'fill'}
        status={<SaveStatus draftId={id} />}
        header={<DraftNotices draft={draft} />}
        initialOpenRow={draft.editorState?.openRow}
        onOpenRowChange={changeOpenRow}
        interruptedCapture={draft.pendingCapture}
        selectedFieldId={
          (draft.pendingCapture ?? draft.editorState?.openRow)?.fieldId
        }
      />
      {isMenuOpen && (
        <ActionMenu
          title={formName}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  saveButton: { flexGrow: 1, flexShrink: 1 },
  submitButton: { flexGrow: 2, flexShrink: 1 },
});

export default DraftForm;
