import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../../Components/Banner';
import useErrorText from '../../../../Hooks/useErrorText';
import { selectDraftSaveState } from '../../../../Redux/selectors';

/** Stays in view for as long as the last save of the draft has failed. */
const SaveFailureBanner = ({ draftId }) => {
  const { t } = useTranslation('fill');
  const getErrorText = useErrorText();
  const errorCode = useSelector(
    state => selectDraftSaveState(state, draftId).errorCode,
  );

  return errorCode ? (
    <Banner
      tone="danger"
      title={t('unsaved.title')}
      message={getErrorText({ code: errorCode })}
      style={styles.banner}
    />
  ) : null;
};

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });

export default SaveFailureBanner;
