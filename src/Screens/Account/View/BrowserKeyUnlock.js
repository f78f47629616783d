import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import Checkbox from '../../../Components/Checkbox';
import ErrorBanner from '../../../Components/ErrorBanner';
import { usePlatform } from '../../../Context/PlatformContext';
import useAction from '../../../Hooks/useAction';
import { selectUser } from '../../../Redux/selectors';
import AccountCard from './AccountCard';
import AccountFootnote from './AccountFootnote';
import AccountLayout from './AccountLayout';
import KeyField from './KeyField';
import OrDivider from './OrDivider';

const PICTURE_EXTENSIONS = ['png', 'jpg', 'jpeg', 'webp', 'gif'];

/** Key unlock in the portal: the pasted key, or a picture of its QR code. */
const BrowserKeyUnlock = ({ tenantName, onUnlock, onSignOut }) => {
  const { t } = useTranslation('account');
  const { pickers, decodeQrImage } = usePlatform();
  const email = useSelector(state => selectUser(state)?.email);
  const [key, setKey] = useState('');
  const [isRemembered, setIsRemembered] = useState(false);
  const [isQrMissing, setIsQrMissing] = useState(false);
  const typing = useAction(() => onUnlock({ key, isRemembered }));

  const picking = useAction(async () => {
    typing.clearError();
    setIsQrMissing(false);
    const [picture] = await pickers.pickDocuments({
      extensions: PICTURE_EXTENSIONS,
    });
    if (!picture) {
      return;
    }
    const decodedKey = await decodeQrImage(picture).finally(picture.dispose);
    if (decodedKey === null) {
      setIsQrMissing(true);
    } else {
      await onUnlock({ key: decodedKey, isRemembered });
    }
  });

  const handleKeyChange = text => {
    setKey(text);
    setIsQrMissing(false);
    typing.clearError();
    picking.clearError();
  };

  return (
    <AccountLayout>
      <AccountCard
        title={t('unlock.browserTitle')}
        message={t('unlock.browserMessage', { tenantName })}
      >
        <KeyField
          value={key}
          onChangeText={handleKeyChange}
          error={typing.error}
          onSubmit={typing.run}
        />
        <Checkbox
          label={t('unlock.remember')}
          description={t('unlock.rememberHint')}
          isChecked={isRemembered}
          onChange={setIsRemembered}
        />
        <Button
          icon="lock-open-variant-outline"
          title={t('unlock.submit')}
          isLoading={typing.isPending}
          onPress={typing.run}
        />
        <OrDivider text={t('unlock.or')} />
        <Button
          variant="outline"
          icon="qrcode"
          title={t('unlock.choosePicture')}
          onPress={picking.run}
        />
        <ErrorBanner
          error={isQrMissing ? t('unlock.qrMissing') : picking.error}
        />
      </AccountCard>
      <AccountFootnote
        text={t('unlock.signedInAs', { email })}
        action={{ title: t('signOut'), onPress: onSignOut }}
      />
    </AccountLayout>
  );
};

export default BrowserKeyUnlock;
