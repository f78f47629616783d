import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../Components/Banner';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import Screen from '../../../Components/Phone/Screen';
import Text from '../../../Components/Text';
import useAction from '../../../Hooks/useAction';
import { makeStyles } from '../../../Themes';
import useCameraStatus from '../useCameraStatus';
import KeyField from './KeyField';
import OrDivider from './OrDivider';
import Viewfinder from './Viewfinder';

const KEY_ERROR_CODES = ['key_invalid', 'key_mismatch'];

/** Key unlock on the phone: the camera, or the pasted key. */
const DeviceKeyUnlock = ({ tenantName, onUnlock, onSignOut }) => {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const camera = useCameraStatus();
  const [key, setKey] = useState('');
  const rejectedCodeRef = useRef(null);
  const typing = useAction(() => onUnlock({ key }));
  const scanning = useAction(code => onUnlock({ key: code }));
  const hasViewfinder =
    camera.status === 'pending' || camera.status === 'granted';

  // The scanner reports a code for every frame in which it is visible.
  const handleCode = async code => {
    if (code === rejectedCodeRef.current) {
      return;
    }
    typing.clearError();
    const { error } = await scanning.run(code);
    if (KEY_ERROR_CODES.includes(error?.code)) {
      rejectedCodeRef.current = code;
    }
  };

  const handleKeyChange = text => {
    setKey(text);
    rejectedCodeRef.current = null;
    typing.clearError();
    scanning.clearError();
  };

  return (
    <Screen
      isScrollable
      title={t('unlock.deviceTitle')}
      onBack={onSignOut}
      footer={
        <Button
          icon="lock-open-variant-outline"
          title={t('unlock.submit')}
          isLoading={typing.isPending || scanning.isPending}
          onPress={typing.run}
          style={styles.submit}
        />
      }
    >
      <View style={styles.heading}>
        <Text variant="title" align="center" headingLevel={2}>
          {t(hasViewfinder ? 'unlock.scanTitle' : 'unlock.pasteTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t(hasViewfinder ? 'unlock.scanMessage' : 'unlock.pasteMessage', {
            tenantName,
          })}
        </Text>
      </View>
      {hasViewfinder && (
        <>
          <Viewfinder
            isCameraOn={camera.status === 'granted'}
            error={scanning.error}
            onCode={handleCode}
            onCameraError={camera.markUnavailable}
          />
          <OrDivider text={t('unlock.orPaste')} />
        </>
      )}
      <Card style={styles.keyCard}>
        <KeyField
          value={key}
          onChangeText={handleKeyChange}
          error={typing.error}
          onSubmit={typing.run}
        />
      </Card>
      {camera.status === 'denied' && (
        <Banner
          icon="camera-off-outline"
          message={t('unlock.cameraDenied')}
          action={{
            title: t('unlock.openSettings'),
            onPress: camera.openSettings,
          }}
        />
      )}
      {camera.status === 'unavailable' && (
        <Banner
          icon="camera-off-outline"
          message={t('unlock.cameraUnavailable')}
        />
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  heading: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  keyCard: { padding: spacing.md },
  submit: { flex: 1 },
}));

export default DeviceKeyUnlock;
