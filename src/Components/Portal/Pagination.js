import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormatters from '../../Hooks/useFormatters';
import { makeStyles } from '../../Themes';
import IconButton from '../IconButton';
import Text from '../Text';

/** The footer of a paged table. Without `totalCount`, `hasNextPage` enables the next page. */
const Pagination = ({
  pageIndex,
  pageSize,
  rowCount,
  totalCount,
  hasNextPage,
  onPageChange,
}) => {
  const { t } = useTranslation('common');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const isTotalKnown = typeof totalCount === 'number';
  const pageCount = isTotalKnown
    ? Math.max(Math.ceil(totalCount / pageSize), 1)
    : 0;
  const numbers = {
    first: formatNumber(pageIndex * pageSize + 1),
    last: formatNumber(pageIndex * pageSize + rowCount),
    total: formatNumber(totalCount ?? 0),
    page: formatNumber(pageIndex + 1),
    pageCount: formatNumber(pageCount),
  };

  return (
    <View style={styles.footer}>
      <Text variant="bodySmall" color="textSecondary" style={styles.range}>
        {rowCount > 0 &&
          t(isTotalKnown ? 'paging.rangeOfTotal' : 'paging.range', numbers)}
      </Text>
      <IconButton
        icon="chevron-left"
        size="small"
        color="text"
        label={t('paging.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <Text variant="bodySmall" aria-live="polite">
        {t(isTotalKnown ? 'paging.pageOfTotal' : 'paging.page', numbers)}
      </Text>
      <IconButton
        icon="chevron-right"
        size="small"
        color="text"
        label={t('paging.next')}
        isDisabled={!(hasNextPage ?? pageIndex + 1 < pageCount)}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 52,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  range: { flex: 1 },
}));

export default Pagination;
