import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import EmptyState from '../../../Components/EmptyState';
import ErrorState from '../../../Components/ErrorState';
import Page from '../../../Components/Portal/Page';
import SkeletonList from '../../../Components/SkeletonList';
import { loadFormForEditing } from '../../../Controllers/forms';
import useLoader from '../../../Hooks/useLoader';
import Editor from './View/Editor';

// A retry cannot resolve these; a malformed `formId` gives invalid_request.
const UNAVAILABLE_ERROR_CODES = ['not_found', 'forbidden', 'invalid_request'];

const FormEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const { formId } = route.params;
  const load = useCallback(
    () => dispatch(loadFormForEditing(formId)),
    [dispatch, formId],
  );
  const { data, error, reload } = useLoader(load);
  const handleBack = () => navigation.navigate('FormList');

  if (data) {
    return <Editor key={formId} loaded={data} onBack={handleBack} />;
  }
  if (UNAVAILABLE_ERROR_CODES.includes(error?.code)) {
    return (
      <Page title={t('title')} onBack={handleBack}>
        <EmptyState
          icon="clipboard-text-outline"
          tone="neutral"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ title: t('unavailable.action'), onPress: handleBack }}
        />
      </Page>
    );
  }
  return (
    <Page title={t('title')} onBack={handleBack}>
      {error ? (
        <ErrorState error={error} onRetry={reload} />
      ) : (
        <SkeletonList rowCount={6} />
      )}
    </Page>
  );
};

export default FormEditorScreen;
