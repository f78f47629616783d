import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../../Components/Banner';
import { saveDraft } from '../../../../Controllers/drafts';
import useAction from '../../../../Hooks/useAction';
import useErrorText from '../../../../Hooks/useErrorText';
import { selectDraftSaveState } from '../../../../Redux/selectors';

/** Stays in view for as long as the last save of the draft has failed. */
const SaveFailureBanner = ({ draftId }) => {
  const { t } = useTranslation('fill');
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const errorCode = useSelector(
    state => selectDraftSaveState(state, draftId).errorCode,
  );
  const retry = useAction(() => dispatch(saveDraft(draftId)), {
    isErrorToasted: true,
  });

  return errorCode ? (
    <Banner
      tone="danger"
      title={t('unsaved.title')}
      message={getErrorText({ code: errorCode })}
      action={{ title: t('common:retry'), onPress: () => retry.run() }}
      style={styles.banner}
    />
  ) : null;
};

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });

export default SaveFailureBanner;
