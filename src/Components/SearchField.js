import { useTranslation } from 'react-i18next';
import { makeStyles } from '../Themes';
import IconButton from './IconButton';
import TextField from './TextField';

/** A pill-shaped search input; `placeholder` is also its accessible name. */
const SearchField = ({
  value,
  onChangeText,
  placeholder,
  ...textFieldProps
}) => {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      icon="magnify"
      variant="outline"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.pill}
      trailing={
        value ? (
          <IconButton
            icon="close"
            size="small"
            label={t('clear')}
            onPress={() => onChangeText('')}
            style={styles.pill}
          />
        ) : null
      }
      {...textFieldProps}
    />
  );
};

const useStyles = makeStyles(({ sizes }) => ({
  pill: { borderRadius: sizes.controlHeight / 2 },
}));

export default SearchField;
