import { StyleSheet, View } from 'react-native';
import Text from '../../Text';
import useValueText from '../useValueText';

/** A calculation that sums a column, shown in the table's footer in place of its own card. */
const TableTotal = ({ field, state }) => {
  const { formatAnswer } = useValueText();

  return (
    <View testID={`field-${field.label}`} style={styles.total}>
      <Text variant="captionSmall" color="textSecondary" align="right">
        {field.label}
      </Text>
      <Text variant="title" align="right">
        {formatAnswer(field, state.value) || '–'}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ total: { flexGrow: 1, flexShrink: 1 } });

export default TableTotal;
