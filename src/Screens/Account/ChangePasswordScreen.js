import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import OfflineBanner from '../../Components/Phone/OfflineBanner';
import Screen from '../../Components/Phone/Screen';
import { makeStyles } from '../../Themes';
import useChangePasswordForm from './useChangePasswordForm';
import ChangePasswordFields from './View/ChangePasswordFields';

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const form = useChangePasswordForm(navigation.goBack);

  return (
    <Screen
      isScrollable
      title={t('changePassword.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner message={t('needsConnection')} />}
      footer={
        <Button
          title={t('changePassword.title')}
          isLoading={form.isPending}
          onPress={form.submit}
          style={styles.submit}
        />
      }
    >
      <Card style={styles.card}>
        <ChangePasswordFields form={form} />
      </Card>
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  submit: { flex: 1 },
}));

export default ChangePasswordScreen;
