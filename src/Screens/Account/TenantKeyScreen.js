import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import OfflineBanner from '../../Components/Phone/OfflineBanner';
import Screen from '../../Components/Phone/Screen';
import { usePlatform } from '../../Context/PlatformContext';
import { makeStyles } from '../../Themes';
import useTenantKeyDisplay from './useTenantKeyDisplay';
import TenantKeyDisplay from './View/TenantKeyDisplay';

const TenantKeyScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const { PrivacyGuard } = usePlatform().components;
  const styles = useStyles();
  const { form, tenantKey } = useTenantKeyDisplay();

  return (
    <Screen
      isScrollable
      title={t('key.label')}
      onBack={navigation.goBack}
      banner={!tenantKey && <OfflineBanner message={t('needsConnection')} />}
      footer={
        <Button
          title={t(tenantKey ? 'common:done' : 'key.show')}
          isLoading={form.isPending}
          onPress={tenantKey ? navigation.goBack : form.submit}
          style={styles.submit}
        />
      }
    >
      <PrivacyGuard>
        <Card style={styles.card}>
          <TenantKeyDisplay form={form} tenantKey={tenantKey} />
        </Card>
      </PrivacyGuard>
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  submit: { flex: 1 },
}));

export default TenantKeyScreen;
