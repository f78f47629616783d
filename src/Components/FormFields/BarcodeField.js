import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../Context/PlatformContext';
import useAction from '../../Hooks/useAction';
import { makeStyles } from '../../Themes';
import IconButton from '../IconButton';
import DeviceError from './Parts/DeviceError';
import FieldFrame from './Parts/FieldFrame';
import FieldTextInput from './Parts/FieldTextInput';
import ScannerOverlay from './Parts/ScannerOverlay';

const BarcodeField = props => {
  const { field, onChange } = props;
  const { t } = useTranslation('fill');
  const { camera, components } = usePlatform();
  const styles = useStyles();
  const [isScanning, setIsScanning] = useState(false);
  const [cameraError, setCameraError] = useState(null);

  const scan = useAction(async () => {
    const isPermitted = await camera.requestPermission();
    setCameraError(isPermitted ? null : { code: 'permission_denied' });
    setIsScanning(isPermitted);
  });

  return (
    <FieldFrame {...props}>
      <View style={styles.row}>
        <FieldTextInput
          fieldProps={props}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={t('barcode.placeholder')}
          style={styles.input}
        />
        {components.CodeScanner && (
          <IconButton
            icon="barcode-scan"
            variant="tonal"
            color="primary"
            label={t('barcode.scan', { label: field.label })}
            onPress={() => scan.run()}
          />
        )}
      </View>
      <DeviceError
        error={cameraError ?? scan.error}
        deniedMessage={t('barcode.cameraDenied')}
      />
      {isScanning && (
        <ScannerOverlay
          title={field.label}
          onCode={code => {
            setIsScanning(false);
            onChange(code);
          }}
          onError={error => {
            setIsScanning(false);
            setCameraError(error);
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
}));

export default BarcodeField;
