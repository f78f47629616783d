import { useTranslation } from 'react-i18next';
import Button from '../Button';

/** Offers the `hiddenCount` items that a long list has not drawn yet. */
const ShowMoreButton = ({ hiddenCount, onPress }) => {
  const { t } = useTranslation('report');

  if (hiddenCount <= 0) {
    return null;
  }
  return (
    <Button
      variant="text"
      title={t('showMore', { count: hiddenCount })}
      onPress={onPress}
    />
  );
};

export default ShowMoreButton;
