import { useTranslation } from 'react-i18next';
import Banner from '../../../../Components/Banner';
import ScanProgress from './ScanProgress';

/** The progress of a running search, or the records that it could not read. */
const SearchStatus = ({ search, onOpen }) => {
  const { t } = useTranslation('submissions');
  const [firstUnreadableId] = search.unreadableIds;

  if (!search.isFinished) {
    return <ScanProgress label={t('searching')} progress={search.progress} />;
  }
  if (!firstUnreadableId) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('unreadable.notSearched', {
        count: search.unreadableIds.length,
      })}
      action={{
        title: t('unreadable.open'),
        onPress: () => onOpen(firstUnreadableId),
      }}
    />
  );
};

export default SearchStatus;
