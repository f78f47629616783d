import { useTranslation } from 'react-i18next';
import UnavailablePage from './UnavailablePage';

const NotFoundScreen = ({ navigation }) => {
  const { t } = useTranslation('common');

  return (
    <UnavailablePage
      icon="help"
      title={t('notFound.title')}
      message={t('notFound.message')}
      navigation={navigation}
    />
  );
};

export default NotFoundScreen;
