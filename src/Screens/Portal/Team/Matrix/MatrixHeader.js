import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconCircle from '../../../../Components/IconCircle';
import SearchField from '../../../../Components/SearchField';
import { makeStyles } from '../../../../Themes';
import NameCell from '../Items/NameCell';
import {
  getColumnStyle,
  HEADER_HEIGHT,
  NAME_COLUMN_WIDTH,
} from './matrixLayout';

/** The pinned first row of the matrix: the filter and the groups at `columnIndexes`. */
const MatrixHeader = ({ groups, columnIndexes, query, onQueryChange }) => {
  const { t } = useTranslation('team');
  const styles = useStyles();

  return (
    <View role="row" aria-rowindex={1} style={styles.row}>
      <View role="gridcell" aria-colindex={1} style={styles.corner}>
        <SearchField
          placeholder={t('rights.filter')}
          value={query}
          onChangeText={onQueryChange}
        />
      </View>
      {columnIndexes.map(index => (
        <View
          key={groups[index].id}
          role="columnheader"
          aria-colindex={index + 2}
          style={[getColumnStyle(index), styles.group]}
        >
          <NameCell
            leading={<IconCircle icon="account-multiple-outline" size={36} />}
            title={groups[index].name}
            subtitle={t('groups.userCount', {
              count: groups[index].memberIds.length,
            })}
            style={styles.groupName}
          />
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  row: {
    position: 'sticky',
    top: 0,
    zIndex: 2,
    flexDirection: 'row',
    height: HEADER_HEIGHT,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  corner: {
    position: 'sticky',
    left: 0,
    zIndex: 1,
    justifyContent: 'center',
    width: NAME_COLUMN_WIDTH,
    borderRightWidth: sizes.borderWidth,
    borderColor: colors.border,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
  },
  group: { paddingRight: 0 },
  groupName: { gap: spacing.sm },
}));

export default MatrixHeader;
