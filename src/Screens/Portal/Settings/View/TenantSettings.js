import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import Dialog from '../../../../Components/Dialog';
import StatusPill from '../../../../Components/StatusPill';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { selectTenant } from '../../../../Redux/selectors';
import useTenantKeyDisplay from '../../../Account/useTenantKeyDisplay';
import TenantKeyDisplay from '../../../Account/View/TenantKeyDisplay';
import KeySheet from '../../Onboarding/View/KeySheet';
import SettingsCard from './SettingsCard';

const STATUS_TONES = { trial: 'warning', active: 'success', expired: 'danger' };

const TenantKeyDialog = ({ tenantName, onClose }) => {
  const { t } = useTranslation('settings');
  const { form, tenantKey } = useTenantKeyDisplay();
  const passwordActions = [
    { title: t('common:cancel'), onPress: onClose },
    {
      title: t('account:key.show'),
      isLoading: form.isPending,
      onPress: form.submit,
    },
  ];
  const keyActions = [
    {
      title: t('account:key.print'),
      icon: 'printer-outline',
      onPress: () => window.print(),
    },
    { title: t('common:done'), onPress: onClose },
  ];

  return (
    <Dialog
      title={t('account:key.label')}
      width={tenantKey ? 608 : 440}
      onClose={onClose}
      actions={tenantKey ? keyActions : passwordActions}
    >
      <TenantKeyDisplay form={form} tenantKey={tenantKey} />
      {tenantKey && <KeySheet tenantName={tenantName} tenantKey={tenantKey} />}
    </Dialog>
  );
};

const TenantSettings = () => {
  const { t } = useTranslation('settings');
  const { formatLongDate } = useFormatters();
  const { name, status, trialEndsAt, operatorContact } =
    useSelector(selectTenant);
  const [isKeyOpen, setIsKeyOpen] = useState(false);

  return (
    <SettingsCard
      icon="domain"
      title={name}
      description={t(`tenant.descriptions.${status}`, {
        date: formatLongDate(trialEndsAt),
        contact: operatorContact,
      })}
      badge={
        <StatusPill
          tone={STATUS_TONES[status]}
          label={t(`tenant.statuses.${status}`)}
        />
      }
      actions={
        <Button
          variant="neutral"
          icon="qrcode"
          title={t('tenant.showKey')}
          onPress={() => setIsKeyOpen(true)}
        />
      }
    >
      <Text variant="bodySmall">{t('tenant.keyText')}</Text>
      {isKeyOpen && (
        <TenantKeyDialog
          tenantName={name}
          onClose={() => setIsKeyOpen(false)}
        />
      )}
    </SettingsCard>
  );
};

export default TenantSettings;
