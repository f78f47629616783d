import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../../../Components/TextField';
import { getNumberInputText, parseNumberInput } from '../../../../Core/form';

/**
 * An input for a number in the schema. Text that is no number is passed on as
 * a string, so that validation reports it and an old value is not published.
 */
const NumberSettingField = ({ value, onChange, ...textFieldProps }) => {
  const { language } = useTranslation().i18n;
  const [typedText, setTypedText] = useState(null);

  const toSetting = text =>
    text.trim() === '' ? undefined : parseNumberInput(text, language) ?? text;

  const handleChangeText = text => {
    setTypedText(text);
    onChange(toSetting(text));
  };

  // After an undo, the typed text no longer matches the value.
  const isTypedTextCurrent =
    typedText !== null && toSetting(typedText) === value;
  const storedText =
    typeof value === 'string' ? value : getNumberInputText(value, language);

  return (
    <TextField
      value={isTypedTextCurrent ? typedText : storedText}
      onChangeText={handleChangeText}
      {...textFieldProps}
    />
  );
};

export default NumberSettingField;
