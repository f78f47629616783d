import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../Context/PlatformContext';
import useAction from '../../Hooks/useAction';
import Button from '../Button';
import Clearable from './Parts/Clearable';
import DeviceError from './Parts/DeviceError';
import FieldFrame from './Parts/FieldFrame';
import ValueBox from './Parts/ValueBox';
import useValueText from './useValueText';

const LocationField = props => {
  const { field, state, onChange } = props;
  const { t } = useTranslation('fill');
  const { location } = usePlatform();
  const { formatAnswer } = useValueText();

  const locate = useAction(async () => {
    const { latitude, longitude, accuracy } =
      await location.getCurrentPosition();
    onChange({ latitude, longitude, accuracy });
  });

  return (
    <FieldFrame {...props}>
      {Boolean(state.answer) && (
        <Clearable
          label={field.label}
          isClearable
          onClear={() => onChange(undefined)}
        >
          <ValueBox text={formatAnswer(field, state.answer)} />
        </Clearable>
      )}
      <Button
        title={state.answer ? t('location.update') : t('location.capture')}
        icon="crosshairs-gps"
        variant="tonal"
        isLoading={locate.isPending}
        onPress={() => locate.run()}
      />
      <DeviceError error={locate.error} deniedMessage={t('location.denied')} />
    </FieldFrame>
  );
};

export default LocationField;
