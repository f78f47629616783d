import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../../../Context/PlatformContext';
import { createContacts } from '../../../../Controllers/contacts/contacts';
import { createId } from '../../../../Core/crypto';
import useAction from '../../../../Hooks/useAction';

/**
 * Stores `entries` in a group. After a failure or `stop`, `run` continues with the
 * same ids at the first contact that the server has not confirmed.
 */
const useContactImport = ({ entries, contactGroupId, onDone }) => {
  const dispatch = useDispatch();
  const { crypto } = usePlatform();
  const contactsRef = useRef(null);
  const controllerRef = useRef(null);
  const [envelopesById] = useState(() => new Map());
  const [storedCount, setStoredCount] = useState(null);

  const action = useAction(async () => {
    contactsRef.current ??= entries.map(({ payload }) => ({
      id: createId(crypto),
      payload,
    }));
    controllerRef.current = new AbortController();
    const startIndex = storedCount ?? 0;
    setStoredCount(startIndex);
    await dispatch(
      createContacts({
        contactGroupId,
        contacts: contactsRef.current.slice(startIndex),
        envelopesById,
        signal: controllerRef.current.signal,
        onProgress: count => setStoredCount(startIndex + count),
      }),
    );
    onDone();
  });

  return {
    ...action,
    storedCount,
    isStarted: storedCount !== null,
    stop: () => controllerRef.current?.abort(),
  };
};

export default useContactImport;
