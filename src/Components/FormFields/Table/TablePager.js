import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../IconButton';
import Text from '../../Text';

const TablePager = ({ pageIndex, pageSize, rowCount, onPageChange }) => {
  const { t } = useTranslation('fill');
  const lastPageIndex = Math.ceil(rowCount / pageSize) - 1;

  const renderButton = (icon, label, targetIndex) => (
    <IconButton
      icon={icon}
      label={label}
      color="primary"
      isDisabled={
        targetIndex === pageIndex ||
        targetIndex < 0 ||
        targetIndex > lastPageIndex
      }
      onPress={() => onPageChange(targetIndex)}
    />
  );

  return (
    <View style={styles.pager}>
      {renderButton('page-first', t('table.firstPage'), 0)}
      {renderButton('chevron-left', t('table.previousPage'), pageIndex - 1)}
      <Text variant="captionStrong" align="center" style={styles.range}>
        {t('table.range', {
          first: pageIndex * pageSize + 1,
          last: Math.min((pageIndex + 1) * pageSize, rowCount),
        })}
      </Text>
      {renderButton('chevron-right', t('table.nextPage'), pageIndex + 1)}
      {renderButton('page-last', t('table.lastPage'), lastPageIndex)}
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});

export default TablePager;
