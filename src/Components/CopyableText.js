import { View } from 'react-native';
import { makeStyles } from '../Themes';
import CopyButton from './CopyButton';
import Field from './Field';
import Text from './Text';

/** A labelled, read-only `text` such as a key or a link, with a Copy button. */
const CopyableText = ({ label, text, hint, testID }) => {
  const styles = useStyles();

  return (
    <Field label={label} hint={hint}>
      <View style={styles.row}>
        <View style={styles.box}>
          <Text isMono selectable variant="bodySmall" testID={testID}>
            {text}
          </Text>
        </View>
        <CopyButton text={text} size="large" style={styles.button} />
      </View>
    </Field>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  box: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 240,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
  button: { flexGrow: 1 },
}));

export default CopyableText;
