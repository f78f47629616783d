import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Text from '../../../../Components/Text';
import { FIELD_TYPES } from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';
import TemplateThumbnail from './TemplateThumbnail';

const TemplateCard = ({ template, isDisabled, onUse }) => {
  const { t } = useTranslation('templates');
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const { name, description, schema } = template;
  const fieldCount = schema.fields.filter(
    field => FIELD_TYPES[field.type].hasValue,
  ).length;

  return (
    <Card
      isPadded={false}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={isHovered && styles.hovered}
    >
      <TemplateThumbnail template={template} />
      <View style={styles.body}>
        <Text variant="bodyLargeStrong" headingLevel={2}>
          {name}
        </Text>
        <Text
          variant="bodySmall"
          color="textSecondary"
          style={styles.description}
        >
          {description}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary">
            {t('fieldCount', { count: fieldCount })}
          </Text>
          <Button
            variant={isHovered ? 'primary' : 'tonal'}
            title={t('use')}
            label={`${t('use')}: ${name}`}
            isDisabled={isDisabled}
            onPress={onUse}
          />
        </View>
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing, shadows }) => ({
  hovered: { ...shadows.overlay, borderColor: colors.primary },
  body: { flex: 1, gap: spacing.xs, padding: spacing.lg },
  description: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));

export default TemplateCard;
