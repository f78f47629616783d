import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmContext } from '../Context/ConfirmContext';
import Dialog from './Dialog';

/** Hosts the dialog of `useConfirm`. Overlapping requests are shown one after another. */
const ConfirmProvider = ({ children }) => {
  const { t } = useTranslation('common');
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const confirm = useCallback(
    options =>
      new Promise(resolve =>
        setRequests(pending => [...pending, { ...options, resolve }]),
      ),
    [],
  );

  const resolveRequest = isConfirmed => {
    setRequests(pending => pending.filter(other => other !== request));
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}
          actions={[
            {
              title: request.cancelTitle ?? t('cancel'),
              onPress: () => resolveRequest(false),
            },
            {
              title: request.confirmTitle,
              variant: request.isDanger ? 'danger' : 'primary',
              onPress: () => resolveRequest(true),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
