import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import IconButton from '../../../../Components/IconButton';
import Switch from '../../../../Components/Switch';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';
import FormStatusPill from '../../Forms/Items/FormStatusPill';
import { useEditor } from '../EditorContext';

const EditorHeader = ({
  form,
  isDirty,
  isLocked,
  isPreviewShown,
  onPreviewChange,
  saving,
  publishing,
  onBack,
}) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { formatRecentDateTime } = useFormatters();
  const { content, canUndo, canRedo, undo, redo } = useEditor();
  const hasUnpublishedChanges = isDirty || form.hasDraft;
  const statusText = [
    t(`header.status.${form.status}`, { version: form.version }),
    isDirty && t('header.unsaved'),
    !isDirty &&
      form.hasDraft &&
      t('header.saved', { time: formatRecentDateTime(form.updatedAt) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        variant="outline"
        label={t('header.back')}
        onPress={onBack}
      />
      <View style={styles.heading}>
        <View style={styles.row}>
          <Text
            variant="title"
            headingLevel={1}
            numberOfLines={1}
            style={styles.title}
          >
            {content.name.trim() || t('untitled')}
          </Text>
          <FormStatusPill
            status={
              form.status === 'published' && hasUnpublishedChanges
                ? 'draft'
                : form.status
            }
          />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {statusText}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          size="small"
          icon="undo"
          label={t('common:undo')}
          isDisabled={!canUndo}
          onPress={undo}
        />
        <IconButton
          size="small"
          icon="redo"
          label={t('header.redo')}
          isDisabled={!canRedo}
          onPress={redo}
        />
        <Switch
          label={t('header.preview')}
          isOn={isPreviewShown}
          onChange={onPreviewChange}
          style={styles.previewSwitch}
        />
        <Button
          variant="outline"
          title={t('header.save')}
          isDisabled={isLocked || publishing.isPending}
          isLoading={saving.isPending}
          onPress={saving.run}
        />
        <Button
          icon="cloud-upload-outline"
          title={t('header.publish', { version: form.version + 1 })}
          isDisabled={
            isLocked ||
            saving.isPending ||
            form.status === 'archived' ||
            !hasUnpublishedChanges
          }
          isLoading={publishing.isPending}
          onPress={publishing.run}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { flex: 1, minWidth: 200 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  previewSwitch: {
    flexDirection: 'row-reverse',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
  },
}));

export default EditorHeader;
