import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ErrorState from '../../../Components/ErrorState';
import Screen from '../../../Components/Phone/Screen';
import SkeletonList from '../../../Components/SkeletonList';
import { closeDraft, openDraft } from '../../../Controllers/drafts';
import useLoader from '../../../Hooks/useLoader';
import useToast from '../../../Hooks/useToast';
import UpdateRequiredScreen from './UpdateRequiredScreen';
import DraftForm from './View/DraftForm';

const FormFillScreen = ({ navigation, route }) => {
  const { draftId } = route.params;
  const { t } = useTranslation('fill');
  const dispatch = useDispatch();
  const { showErrorToast } = useToast();
  const {
    data: draft,
    error,
    reload,
  } = useLoader(
    useCallback(() => dispatch(openDraft(draftId)), [dispatch, draftId]),
  );

  useEffect(
    () => () => {
      dispatch(closeDraft(draftId)).catch(showErrorToast);
    },
    [dispatch, draftId, showErrorToast],
  );

  if (draft) {
    return <DraftForm key={draft.id} draft={draft} navigation={navigation} />;
  }

  if (error?.code === 'update_required') {
    return <UpdateRequiredScreen navigation={navigation} />;
  }
  return (
    <Screen title={t('title')} onBack={navigation.goBack} isScrollable>
      {error ? <ErrorState error={error} onRetry={reload} /> : <SkeletonList />}
    </Screen>
  );
};

export default FormFillScreen;
