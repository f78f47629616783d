import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../../Components/Text';
import TextField from '../../../../Components/TextField';
import Touchable from '../../../../Components/Touchable';
import { getFormulaSuggestions } from '../../../../Core/form/editing';
import { makeStyles } from '../../../../Themes';
import { useEditor } from '../EditorContext';
import useFieldSettings from '../useFieldSettings';

/** The formula, with the keys and functions that match the word at the cursor. */
const FormulaSettings = ({ field, table }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { schema } = useEditor();
  const { changeSettings, getError } = useFieldSettings(field);
  const inputRef = useRef(null);
  const [cursorIndex, setCursorIndex] = useState(null);
  const [insertion, setInsertion] = useState(null);
  const { formula } = field;
  // Until the input is used, a suggestion is appended.
  const suggestions = getFormulaSuggestions(
    schema,
    { field, table },
    cursorIndex ?? formula.length,
  );

  useLayoutEffect(() => {
    if (insertion) {
      inputRef.current.focus();
      inputRef.current.setSelectionRange(
        insertion.endIndex,
        insertion.endIndex,
      );
    }
  }, [insertion]);

  const handleChangeText = text => {
    changeSettings({ formula: text }, 'formula');
    setCursorIndex(inputRef.current.selectionEnd);
  };

  const insertSuggestion = ({ text, startIndex, endIndex }) => {
    changeSettings(
      {
        formula: formula.slice(0, startIndex) + text + formula.slice(endIndex),
      },
      'formula',
    );
    setCursorIndex(startIndex + text.length);
    setInsertion({ endIndex: startIndex + text.length });
  };

  return (
    <>
      <TextField
        ref={inputRef}
        isMono
        multiline
        label={t('formula.label')}
        hint={t(table ? 'formula.rowHint' : 'formula.hint')}
        value={formula}
        error={getError('formula')}
        autoCapitalize="none"
        spellCheck={false}
        inputStyle={styles.input}
        onChangeText={handleChangeText}
        onSelectionChange={event =>
          setCursorIndex(event.nativeEvent.selection.end)
        }
      />
      {suggestions.length > 0 && (
        <View
          role="group"
          aria-label={t('formula.suggestions')}
          style={styles.suggestions}
        >
          {suggestions.map(suggestion => (
            <Touchable
              key={suggestion.text}
              aria-label={t('formula.insert', { text: suggestion.text.trim() })}
              onPress={() => insertSuggestion(suggestion)}
              style={[styles.chip, suggestion.type === 'key' && styles.keyChip]}
            >
              <Text
                isMono
                variant="caption"
                align="center"
                color={suggestion.type === 'key' ? 'primary' : 'textSecondary'}
                numberOfLines={1}
              >
                {suggestion.type === 'function'
                  ? t(`formula.signatures.${suggestion.text.slice(0, -1)}`)
                  : suggestion.text.trim()}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  input: { minHeight: 64 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: {
    minWidth: 32,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  keyChip: { backgroundColor: colors.primaryTint },
}));

export default FormulaSettings;
