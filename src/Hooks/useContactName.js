import { useCallback } from 'react';
import { getDisplayName } from '../Core/contacts/contact';
import useRecordName from './useRecordName';

/** Returns a function that gives the display name of a contact record, readable or not. */
const useContactName = () => {
  const getName = useRecordName();
  return useCallback(
    contact =>
      getName(contact, contact.payload && getDisplayName(contact.payload)),
    [getName],
  );
};

export default useContactName;
