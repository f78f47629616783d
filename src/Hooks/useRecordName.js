import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives a record's `name`, or marks it as unreadable with its id. */
const useRecordName = () => {
  const { t } = useTranslation('common');
  return useCallback(
    (record, name = record.name) =>
      record.isUnreadable ? `${t('unreadable')} (${record.id})` : name,
    [t],
  );
};

export default useRecordName;
