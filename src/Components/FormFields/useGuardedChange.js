import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../Dialog';
import { useFormContext } from './FormContext';

/** Returns the change that gives the field or cell at `target` the `value`. */
export const createValueChange = (target, value) => ({
  type: target.rowId === undefined ? 'setValue' : 'setCell',
  ...target,
  value,
});

/**
 * Returns `requestChange(change, onApplied)`, which asks first if the change would clear a signature,
 * and the `dialog` that asks. Render `dialog` inside the topmost modal, or iOS cannot present it.
 */
const useGuardedChange = () => {
  const { t } = useTranslation();
  const { previewChange, commitValues } = useFormContext();
  const [pendingRequest, setPendingRequest] = useState(null);

  const requestChange = useCallback(
    (change, onApplied) => {
      const { values, clearedSignatureCount } = previewChange(change);
      if (clearedSignatureCount > 0) {
        setPendingRequest({ change, onApplied, clearedSignatureCount });
        return;
      }
      commitValues(values);
      onApplied?.();
    },
    [previewChange, commitValues],
  );

  const rejectChange = () => setPendingRequest(null);

  const acceptChange = () => {
    setPendingRequest(null);
    commitValues(previewChange(pendingRequest.change).values);
    pendingRequest.onApplied?.();
  };

  const count = pendingRequest?.clearedSignatureCount;
  const dialog = pendingRequest && (
    <Dialog
      isVisible
      title={t('fill:signedChange.title')}
      message={t('fill:signedChange.message', { count })}
      onClose={rejectChange}
      actions={[
        {
          title: t('fill:signedChange.keep', { count }),
          variant: 'neutral',
          onPress: rejectChange,
        },
        {
          title: t('fill:signedChange.confirm'),
          variant: 'danger',
          onPress: acceptChange,
        },
      ]}
    />
  );

  return { requestChange, dialog };
};

export default useGuardedChange;
