import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ErrorState from '../../../Components/ErrorState';
import Page from '../../../Components/Portal/Page';
import SkeletonList from '../../../Components/SkeletonList';
import { loadFormForEditing } from '../../../Controllers/forms';
import useLoader from '../../../Hooks/useLoader';
import Editor from './View/Editor';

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
