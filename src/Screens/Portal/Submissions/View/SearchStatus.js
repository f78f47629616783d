import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../../Components/Banner';
import { makeStyles } from '../../../../Themes';
import ScanProgress from './ScanProgress';

/** The progress of a running search, or the records that it could not read. */
const SearchStatus = ({ search, onOpen }) => {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  const [firstUnreadableId] = search.unreadableIds;

  if (!search.isFinished) {
    return (
      <View style={styles.status}>
        <ScanProgress label={t('searching')} progress={search.progress} />
      </View>
    );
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
      style={styles.status}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  status: { margin: spacing.lg, marginBottom: spacing.xs },
}));

export default SearchStatus;
