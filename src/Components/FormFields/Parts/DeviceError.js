import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../Context/PlatformContext';
import useErrorText from '../../../Hooks/useErrorText';
import Banner from '../../Banner';

/** Shows why the camera or the location failed. A denied permission links to the system settings. */
const DeviceError = ({ error, deniedMessage }) => {
  const { t } = useTranslation('fill');
  const { kind, camera } = usePlatform();
  const getErrorText = useErrorText();

  if (!error) {
    return null;
  }
  const isDenied = error.code === 'permission_denied';
  const settingsAction = {
    title: t('openSettings'),
    onPress: () => camera.openSettings(),
  };
  return (
    <Banner
      tone="warning"
      message={isDenied ? deniedMessage : getErrorText(error)}
      action={isDenied && kind === 'phone' ? settingsAction : undefined}
    />
  );
};

export default DeviceError;
