import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { compareText } from '../../../Core/format';

/** Returns a function that lists the names of `groupIds` as one text. */
const useGroupNames = groups => {
  const { t } = useTranslation('team');

  return useMemo(() => {
    const namesById = new Map(groups.map(group => [group.id, group.name]));
    return groupIds =>
      groupIds
        .map(id => namesById.get(id))
        .filter(Boolean)
        .sort(compareText)
        .join(', ') || t('noGroup');
  }, [groups, t]);
};

export default useGroupNames;
