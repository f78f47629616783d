import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../Themes';
import Text from '../Text';
import LabelledBlock from './LabelledBlock';

const MIN_ANSWER_WIDTH = 180;

/** Short answers in two columns where they fit, and wide ones in their own row. */
const AnswerGrid = ({ answers }) => {
  const styles = useStyles();
  const minWidth = MIN_ANSWER_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.grid}>
      {answers.map(({ id, label, text, isWide }) => (
        <LabelledBlock
          key={id}
          label={label}
          style={isWide ? styles.wide : [styles.narrow, { minWidth }]}
        >
          <Text selectable>{text}</Text>
        </LabelledBlock>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  narrow: { flexGrow: 1, flexBasis: '40%' },
  wide: { width: '100%' },
}));

export default AnswerGrid;
