import { useTranslation } from 'react-i18next';
import Banner from '../../Components/Banner';

/** The comment with which the office returned a submission. */
const ReviewBanner = ({ reviewerName, comment }) => {
  const { t } = useTranslation('outbox');

  return (
    <Banner
      tone="warning"
      icon="undo-variant"
      title={
        reviewerName ? t('returnedBy', { name: reviewerName }) : t('returned')
      }
      message={comment}
    />
  );
};

export default ReviewBanner;
