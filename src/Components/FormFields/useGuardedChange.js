import { useCallback, useState } from 'react';
import { useFormContext } from './FormContext';
import SignedChangeDialog from './Parts/SignedChangeDialog';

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

  const acceptChange = () => {
    setPendingRequest(null);
    commitValues(previewChange(pendingRequest.change).values);
    pendingRequest.onApplied?.();
  };

  const dialog = pendingRequest && (
    <SignedChangeDialog
      signatureCount={pendingRequest.clearedSignatureCount}
      onAccept={acceptChange}
      onReject={() => setPendingRequest(null)}
    />
  );

  return { requestChange, dialog };
};

export default useGuardedChange;
