import { StyleSheet } from 'react-native';
import Text from '../Text';
import FieldFrame from './Parts/FieldFrame';
import useValueText from './useValueText';

const CalculationField = props => {
  const { formatAnswer } = useValueText();
  const result = formatAnswer(props.field, props.state.value);

  return (
    <FieldFrame
      {...props}
      trailing={
        <Text
          variant="title"
          color={result ? 'text' : 'textSecondary'}
          style={styles.result}
        >
          {result || '–'}
        </Text>
      }
    />
  );
};

const styles = StyleSheet.create({
  result: { maxWidth: '55%', textAlign: 'right' },
});

export default CalculationField;
