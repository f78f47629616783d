import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import StatusPill from '../../../../Components/StatusPill';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';
import { HEADER_HEIGHT, NAME_COLUMN_WIDTH, ROW_HEIGHT } from './matrixLayout';

const TARGET_ICONS = {
  form: 'clipboard-text-outline',
  submissions: 'inbox-arrow-down-outline',
  folder: 'folder-outline',
  contactGroup: 'account-box-outline',
};
const NAME_INDENT = 42;
const DEPTH_INDENT = 16;
const MAX_INDENTED_DEPTH = 6;

const HeadingCell = ({ targetType }) => {
  const { t } = useTranslation('team');
  const styles = useStyles();

  return (
    <View role="rowheader" aria-colindex={1} style={styles.pinnedCell}>
      <Icon name={TARGET_ICONS[targetType]} size={18} color="primary" />
      <Text variant="label" color="primary">
        {t(`rights.${targetType}.title`)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t(`rights.${targetType}.hint`)}
      </Text>
    </View>
  );
};

const TargetCell = ({ target: { name, status, ancestorIds } }) => {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const paddingLeft =
    NAME_INDENT +
    Math.min(ancestorIds.length, MAX_INDENTED_DEPTH) * DEPTH_INDENT;

  return (
    <View
      role="rowheader"
      aria-colindex={1}
      style={[styles.pinnedCell, styles.targetCell, { paddingLeft }]}
    >
      <Text variant="bodySmall" numberOfLines={2} style={styles.name}>
        {name ?? t('common:unreadable')}
      </Text>
      {status && status !== 'published' && (
        <StatusPill label={t(`rights.formStatus.${status}`)} />
      )}
    </View>
  );
};

/** A row of the matrix at `rowIndex`: a heading, or a target's name followed by its cells. */
const MatrixRow = ({ row, rowIndex, children }) => {
  const styles = useStyles();

  return (
    <View
      role="row"
      aria-rowindex={rowIndex + 2}
      style={[
        styles.row,
        row.isHeading && styles.headingRow,
        { top: HEADER_HEIGHT + rowIndex * ROW_HEIGHT },
      ]}
    >
      {row.isHeading ? (
        <HeadingCell targetType={row.targetType} />
      ) : (
        <TargetCell target={row} />
      )}
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  row: {
    position: 'absolute',
    right: 0,
    left: 0,
    flexDirection: 'row',
    height: ROW_HEIGHT,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  headingRow: { backgroundColor: colors.primaryTint },
  pinnedCell: {
    position: 'sticky',
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  targetCell: {
    borderRightWidth: sizes.borderWidth,
    borderColor: colors.border,
    width: NAME_COLUMN_WIDTH,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1, fontWeight: '500', lineHeight: 18 },
}));

export default MatrixRow;
