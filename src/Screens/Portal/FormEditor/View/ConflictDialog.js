import { useTranslation } from 'react-i18next';
import Dialog from '../../../../Components/Dialog';
import useAction from '../../../../Hooks/useAction';

/** Asks what to do when someone else has saved the form in the meantime. */
const ConflictDialog = ({ onLoadLatest, onOverwrite, onClose }) => {
  const { t } = useTranslation('editor');
  const loading = useAction(onLoadLatest);
  const overwriting = useAction(onOverwrite);

  return (
    <Dialog
      title={t('conflict.title')}
      message={t('conflict.message')}
      width={520}
      error={loading.error ?? overwriting.error}
      onClose={onClose}
      actions={[
        { title: t('common:cancel'), onPress: onClose },
        {
          title: t('conflict.overwrite'),
          variant: 'dangerOutline',
          isLoading: overwriting.isPending,
          isDisabled: loading.isPending,
          onPress: overwriting.run,
        },
        {
          title: t('conflict.loadLatest'),
          isLoading: loading.isPending,
          isDisabled: overwriting.isPending,
          onPress: loading.run,
        },
      ]}
    />
  );
};

export default ConflictDialog;
