import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAction from '../Hooks/useAction';
import useDiscardConfirmation from '../Hooks/useDiscardConfirmation';
import Dialog from './Dialog';
import TextField from './TextField';

const OpenPromptDialog = ({
  title,
  message,
  initialValue = '',
  submitTitle,
  onSubmit,
  onClose,
  ...textFieldProps
}) => {
  const { t } = useTranslation('common');
  const [text, setText] = useState(initialValue);
  const [isValidated, setIsValidated] = useState(false);
  const isBlank = text.trim() === '';
  const confirmDiscard = useDiscardConfirmation(
    Boolean(textFieldProps.multiline) && text !== initialValue,
  );

  const submission = useAction(async () => {
    setIsValidated(true);
    if (!isBlank) {
      await onSubmit(text.trim());
      onClose();
    }
  });

  return (
    <Dialog
      title={title}
      message={message}
      error={submission.error}
      onClose={() => confirmDiscard(onClose)}
      actions={[
        { title: t('cancel'), onPress: onClose },
        {
          title: submitTitle ?? t('save'),
          onPress: submission.run,
          isLoading: submission.isPending,
        },
      ]}
    >
      <TextField
        value={text}
        onChangeText={setText}
        error={isValidated && isBlank ? t('fieldRequired') : null}
        selectTextOnFocus={!textFieldProps.multiline}
        onSubmitEditing={submission.run}
        {...textFieldProps}
      />
    </Dialog>
  );
};

/** Asks for one required text. A rejection of `onSubmit(text)` is shown and keeps the text. */
const PromptDialog = ({ isVisible = true, ...props }) =>
  isVisible ? <OpenPromptDialog {...props} /> : null;

export default PromptDialog;
