import { useTranslation } from 'react-i18next';
import EmptyState from '../../../Components/EmptyState';
import useDocumentTitle from '../../../Hooks/useDocumentTitle';

/** Takes the place of a page that does not exist or that the user may not open. */
const UnavailablePage = ({ navigation, ...emptyStateProps }) => {
  const { t } = useTranslation('common');
  useDocumentTitle(emptyStateProps.title);

  return (
    <EmptyState
      headingLevel={1}
      action={{
        title: t('goHome'),
        onPress: () => navigation.navigate('Dashboard'),
      }}
      {...emptyStateProps}
    />
  );
};

export default UnavailablePage;
