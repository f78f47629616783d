import { useTranslation } from 'react-i18next';
import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

const BlankFormCard = ({ isDisabled, onStart }) => {
  const { t } = useTranslation('templates');
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <IconCircle icon="plus" size={64} />
      <Text variant="bodyLargeStrong" headingLevel={2}>
        {t('blank.title')}
      </Text>
      <Text
        variant="bodySmall"
        color="textSecondary"
        align="center"
        style={styles.description}
      >
        {t('blank.description')}
      </Text>
      <Button
        variant="outline"
        title={t('blank.action')}
        isDisabled={isDisabled}
        onPress={onStart}
      />
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: {
    minHeight: 356,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderStyle: 'dashed',
    borderColor: colors.primaryMuted,
  },
  description: { maxWidth: 180, marginTop: -spacing.sm },
}));

export default BlankFormCard;
