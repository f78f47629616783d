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

const MAX_KEY_SUGGESTION_COUNT = 10;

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
  const { startIndex, endIndex, suggestions } = getFormulaSuggestions(
    schema,
    { field, table },
    cursorIndex ?? formula.length,
  );
  const shownSuggestions = [
    ...suggestions
      .filter(suggestion => suggestion.field)
      .slice(0, MAX_KEY_SUGGESTION_COUNT),
    ...suggestions.filter(suggestion => !suggestion.field),
  ];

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

  const insertSuggestion = ({ text }) => {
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
      {shownSuggestions.length > 0 && (
        <View
          role="group"
          aria-label={t('formula.suggestions')}
          style={styles.suggestions}
        >
          {shownSuggestions.map(suggestion => (
            <Touchable
              key={suggestion.text}
              aria-label={t('formula.insert', { text: suggestion.text })}
              onPress={() => insertSuggestion(suggestion)}
              style={[styles.chip, suggestion.field && styles.keyChip]}
            >
              <Text
                isMono
                variant="caption"
                color={suggestion.field ? 'primary' : 'textSecondary'}
                numberOfLines={1}
              >
                {suggestion.field
                  ? suggestion.text
                  : t(`formula.signatures.${suggestion.text.slice(0, -1)}`)}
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
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  keyChip: { backgroundColor: colors.primaryTint },
}));

export default FormulaSettings;
