import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import FieldError from '../../../../Components/FieldError';
import Text from '../../../../Components/Text';
import { appendOption, formatOptionList } from '../../../../Core/form/editing';
import { makeStyles } from '../../../../Themes';
import useFieldSettings from '../useFieldSettings';
import LookupSettings from './LookupSettings';
import OptionListDialog from './OptionListDialog';
import OptionRow from './OptionRow';
import SettingsHeading from './SettingsHeading';

// A longer list is edited as text, so that the panel stays quick.
const MAX_OPTION_ROW_COUNT = 20;
const SAMPLE_OPTION_COUNT = 5;

const OptionSettings = ({ field, table }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { changeSettings, getError } = useFieldSettings(field);
  const [listText, setListText] = useState(null);
  const [addedIndex, setAddedIndex] = useState(null);
  const { options } = field;
  const hasRows = options.length <= MAX_OPTION_ROW_COUNT;
  const openList = (pastedText = '') =>
    setListText(
      [formatOptionList(field), pastedText].filter(Boolean).join('\n'),
    );

  const addOption = () => {
    if (options.length < MAX_OPTION_ROW_COUNT) {
      setAddedIndex(options.length);
      changeSettings(appendOption(field));
    } else {
      openList();
    }
  };

  // A one-line input would join the lines of a pasted list.
  const handlePaste = event => {
    const text = event.clipboardData.getData('text/plain');
    if (/[\n\t]/.test(text.trim())) {
      event.preventDefault();
      openList(text);
    }
  };

  return (
    <>
      <SettingsHeading title={t('options.title')} count={options.length}>
        <Button
          variant="text"
          size="small"
          icon="content-paste"
          title={t(
            options.length > 0 ? 'options.editList' : 'options.pasteList',
          )}
          onPress={openList}
        />
      </SettingsHeading>
      {hasRows ? (
        <div onPaste={handlePaste}>
          <View style={styles.rows}>
            {options.map((option, index) => (
              <OptionRow
                key={index}
                field={field}
                table={table}
                index={index}
                isFocusedOnMount={index === addedIndex}
                onSubmit={addOption}
              />
            ))}
            <Button
              variant="text"
              size="small"
              icon="plus"
              title={t('options.add')}
              onPress={addOption}
              style={styles.addButton}
            />
          </View>
        </div>
      ) : (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={4}>
          {t('options.sample', {
            options: options.slice(0, SAMPLE_OPTION_COUNT).join(', '),
            count: options.length - SAMPLE_OPTION_COUNT,
          })}
        </Text>
      )}
      <FieldError message={getError('options')} />
      {field.type === 'choice' && (
        <LookupSettings field={field} table={table} />
      )}
      {listText !== null && (
        <OptionListDialog
          field={field}
          table={table}
          initialText={listText}
          onClose={() => setListText(null)}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  rows: { gap: 6 },
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
}));

export default OptionSettings;
