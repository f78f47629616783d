import { useContext } from 'react';
import { ConfirmContext } from '../Context/ConfirmContext';

/**
 * @returns {(request: { title: string, message?: string, confirmTitle: string, cancelTitle?: string, isDanger?: boolean }) => Promise<boolean>}
 *   Opens a dialog and resolves to whether the user confirmed.
 */
const useConfirm = () => useContext(ConfirmContext);

export default useConfirm;
