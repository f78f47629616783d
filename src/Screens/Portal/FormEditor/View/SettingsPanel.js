import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import IconButton from '../../../../Components/IconButton';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import { FIELD_TYPES } from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';
import { useEditor } from '../EditorContext';
import ColumnSettings from '../Settings/ColumnSettings';
import FieldSettings from '../Settings/FieldSettings';
import FormSettings from '../Settings/FormSettings';

/** The settings of the selected field, or of the form if none is selected. */
const SettingsPanel = ({ isCompact }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { selection, selectField } = useEditor();
  const field = selection?.table ?? selection?.field;

  return (
    <View
      role="region"
      aria-label={t('settings.title')}
      style={[styles.panel, isCompact && styles.compactPanel]}
    >
      <View style={styles.header}>
        <IconCircle
          icon={field ? FIELD_TYPES[field.type].icon : 'cog-outline'}
          size={36}
        />
        <View style={styles.heading}>
          <Text variant="header" headingLevel={2} numberOfLines={1}>
            {field ? field.label.trim() || t('untitled') : t('settings.form')}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {field
              ? t('settings.ofType', {
                  type: t(`form:fieldTypes.${field.type}`),
                })
              : t('settings.formHint')}
          </Text>
        </View>
        {field && (
          <IconButton
            icon="close"
            label={t('settings.close')}
            onPress={() => selectField(null)}
          />
        )}
      </View>
      <ScrollView key={field?.id}>
        {field ? (
          <FieldSettings field={field}>
            {field.columns && <ColumnSettings table={field} />}
          </FieldSettings>
        ) : (
          <FormSettings />
        )}
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  panel: {
    width: sizes.settingsPanelWidth,
    borderLeftWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compactPanel: { width: 320 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  heading: { flex: 1 },
}));

export default SettingsPanel;
