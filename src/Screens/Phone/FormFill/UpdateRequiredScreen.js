import { useTranslation } from 'react-i18next';
import EmptyState from '../../../Components/EmptyState';
import Screen from '../../../Components/Phone/Screen';

/** Takes the place of a form whose schema this version of the app does not support. */
const UpdateRequiredScreen = ({ navigation }) => {
  const { t } = useTranslation('fill');

  return (
    <Screen title={t('title')} onBack={navigation.goBack} isScrollable>
      <EmptyState
        icon="update"
        title={t('updateRequired.title')}
        message={t('updateRequired.message')}
      />
    </Screen>
  );
};

export default UpdateRequiredScreen;
