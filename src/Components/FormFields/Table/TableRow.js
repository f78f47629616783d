import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../Themes';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import Text from '../../Text';
import Touchable from '../../Touchable';
import useValueText from '../useValueText';

/** Splits a row into its first answer, its last calculation and the answers between them. */
const summarizeRow = (columns, row, formatAnswer) => {
  const cells = columns
    .map(column => {
      const { answer } = row.fields[column.id];
      if (column.type === 'checkbox') {
        return { column, text: answer ? column.label : '' };
      }
      return { column, text: formatAnswer(column, answer) };
    })
    .filter(cell => cell.text);
  const amount = cells.filter(cell => cell.column.type === 'calculation').pop();
  const [first, ...others] = cells.filter(cell => cell !== amount);
  const getDetail = ({ column, text }) =>
    column.type === 'number' && !column.unit ? `${column.label} ${text}` : text;

  return {
    title: first && getDetail(first),
    details: others.map(getDetail).join(' · '),
    amount: amount?.text,
  };
};

const TableRow = ({
  columns,
  row,
  rowNumber,
  isErrorShown,
  onEdit,
  onDelete,
}) => {
  const { t } = useTranslation('fill');
  const { formatAnswer, formatError } = useValueText();
  const styles = useStyles();
  const { title, details, amount } = summarizeRow(columns, row, formatAnswer);
  const invalidColumn =
    isErrorShown && columns.find(column => row.fields[column.id].error);
  const error =
    invalidColumn &&
    `${invalidColumn.label}: ${formatError(
      invalidColumn,
      row.fields[invalidColumn.id].error,
    )}`;
  const editLabel = t('table.editRow', { number: rowNumber });

  return (
    <View testID={`row-${rowNumber}`} style={styles.row}>
      <Touchable
        aria-label={[editLabel, title, details, amount, error]
          .filter(Boolean)
          .join(', ')}
        style={styles.summary}
        onPress={() => onEdit(row.id)}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title ?? t('table.row', { number: rowNumber })}
          </Text>
          {Boolean(details) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {details}
            </Text>
          )}
          {Boolean(error) && (
            <Text variant="captionStrong" color="danger">
              {error}
            </Text>
          )}
        </View>
        {Boolean(amount) && (
          <Text variant="bodyStrong" style={styles.amount}>
            {amount}
          </Text>
        )}
        <Icon name="pencil-outline" size={20} color="primary" />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={t('table.deleteRow', { number: rowNumber })}
        onPress={() => onDelete(row.id)}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minTouchTarget,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
  amount: { maxWidth: '40%', textAlign: 'right' },
}));

export default memo(TableRow);
