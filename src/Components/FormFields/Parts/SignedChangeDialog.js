import { useTranslation } from 'react-i18next';
import useModalDismissal from '../../../Hooks/useModalDismissal';
import Dialog from '../../Dialog';

/** Asks before a change that clears signatures. `onAccept` may open a modal, such as the row editor. */
const SignedChangeDialog = ({ signatureCount: count, onAccept, onReject }) => {
  const { t } = useTranslation('fill');
  const { dismissModal, modalProps } = useModalDismissal();

  return (
    <Dialog
      title={t('signedChange.title')}
      message={t('signedChange.message', { count })}
      modalProps={modalProps}
      onClose={onReject}
      actions={[
        {
          title: t('signedChange.keep', { count }),
          variant: 'neutral',
          onPress: onReject,
        },
        {
          title: t('signedChange.confirm'),
          variant: 'danger',
          onPress: () => dismissModal(onAccept),
        },
      ]}
    />
  );
};

export default SignedChangeDialog;
