import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ErrorState from '../../../Components/ErrorState';
import Logo from '../../../Components/Logo';
import Screen from '../../../Components/Phone/Screen';
import { startApp } from '../../../Controllers/session';
import { selectSessionStatus } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';

/** Continues the launch screen until the stored session has loaded, or offers a retry. */
const StartScreen = () => {
  const { t } = useTranslation('phoneSettings');
  const dispatch = useDispatch();
  const styles = useStyles();
  const hasFailed = useSelector(selectSessionStatus) === 'startFailed';

  if (hasFailed) {
    return (
      <Screen title="Sealsheet" isScrollable>
        <ErrorState
          title={t('startFailed.title')}
          message={t('startFailed.message')}
          onRetry={() => dispatch(startApp())}
        />
      </Screen>
    );
  }
  return (
    <View
      role="progressbar"
      aria-label={t('common:loading')}
      style={styles.screen}
    >
      <Logo size={96} isInverse />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default StartScreen;
