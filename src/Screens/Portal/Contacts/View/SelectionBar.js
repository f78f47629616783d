import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import IconButton from '../../../../Components/IconButton';
import { useIsNarrowWindow } from '../../../../Components/Portal/SidePanel';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** The bulk actions on the selected `contacts`. */
const SelectionBar = ({
  contacts,
  totalCount,
  canManage,
  actions,
  onSelectAll,
  onClear,
}) => {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();

  const renderAction = (title, action, variant = 'neutral') => (
    <Button
      title={title}
      size="small"
      variant={variant}
      onPress={() => action(contacts)}
    />
  );

  return (
    <View style={[styles.bar, isNarrow && styles.twoLineBar]}>
      <View style={[styles.summary, isNarrow && styles.fullWidth]}>
        <IconButton
          icon="close"
          size="small"
          label={t('selection.clear')}
          onPress={onClear}
        />
        <Text variant="bodyStrong" role="status">
          {t('selection.summary', { count: contacts.length })}
        </Text>
        {contacts.length < totalCount && (
          <Button
            title={t('selection.selectAll', { count: totalCount })}
            size="small"
            variant="text"
            onPress={onSelectAll}
          />
        )}
      </View>
      {renderAction(t('export.action'), actions.exportCsv)}
      {canManage && renderAction(t('common:move'), actions.move)}
      {canManage &&
        renderAction(t('common:delete'), actions.remove, 'dangerOutline')}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: 68,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  // As high as the header that it replaces, so that the rows do not move.
  twoLineBar: { minHeight: 108, justifyContent: 'flex-end' },
  fullWidth: { width: '100%' },
  summary: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));

export default SelectionBar;
