import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import { usePlatform } from '../../../../Context/PlatformContext';
import { makeStyles } from '../../../../Themes';

const Step = ({ icon, title, text, children }) => {
  const styles = useStyles();

  return (
    <View role="listitem" style={styles.step}>
      <IconCircle icon={icon} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
};

/** Tells a new user how to get the app and the key. `config` is the server's PublicConfig. */
const NextSteps = ({ invitation: { email, tenantName }, config }) => {
  const { t } = useTranslation('account');
  const platform = usePlatform();
  const styles = useStyles();
  const stores = [
    { title: 'App Store', icon: 'apple', url: config.appStoreUrl },
    { title: 'Google Play', icon: 'google-play', url: config.playStoreUrl },
  ].filter(store => store.url);

  return (
    <View role="list" style={styles.steps}>
      <Step
        icon="cellphone-arrow-down"
        title={t('invitation.appTitle')}
        text={t(
          stores.length > 0
            ? 'invitation.appText'
            : 'invitation.appTextWithoutStores',
          { tenantName },
        )}
      >
        {stores.length > 0 && (
          <View style={styles.stores}>
            {stores.map(({ url, ...store }) => (
              <Button
                key={store.title}
                role="link"
                variant="neutral"
                size="small"
                onPress={() => platform.links.openUrl(url)}
                {...store}
              />
            ))}
          </View>
        )}
      </Step>
      <Step
        icon="login"
        title={t('invitation.signInTitle')}
        text={t('invitation.signInText', {
          email,
          serverUrl: platform.config.defaultServerUrl,
        })}
      />
      <Step
        icon="qrcode-scan"
        title={t('invitation.keyTitle')}
        text={t('invitation.keyText', { tenantName })}
      />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  stores: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));

export default NextSteps;
