import { useTranslation } from 'react-i18next';
import Button from '../../../Components/Button';
import TextField from '../../../Components/TextField';
import { usePlatform } from '../../../Context/PlatformContext';
import useAction from '../../../Hooks/useAction';
import useErrorText from '../../../Hooks/useErrorText';

/** The input for the tenant key, with a Paste button. `error` is an Error or a text. */
const KeyField = ({ value, onChangeText, error, onSubmit }) => {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText();
  const { clipboard, config } = usePlatform();
  const pasting = useAction(async () =>
    onChangeText((await clipboard.getText()).trim()),
  );

  return (
    <TextField
      isMono
      label={t('key.label')}
      icon="key-outline"
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={() => onSubmit()}
      error={error && getErrorText(error)}
      hint={pasting.error && t('unlock.pasteRefused')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="go"
      // Stops Android keyboards from learning the key.
      keyboardType={
        config.osName === 'android' ? 'visible-password' : 'default'
      }
      trailing={
        <Button
          variant="text"
          size="small"
          icon="content-paste"
          title={t('common:paste')}
          onPress={pasting.run}
        />
      }
    />
  );
};

export default KeyField;
