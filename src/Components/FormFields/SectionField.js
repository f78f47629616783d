import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import SectionBand from '../SectionBand';
import Text from '../Text';

const SectionField = ({ field, sectionNumber, sectionCount }) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();

  return (
    <View style={[styles.section, sectionNumber > 1 && styles.separated]}>
      <SectionBand
        title={field.label}
        detail={
          sectionCount > 1
            ? t('sectionPosition', { sectionNumber, sectionCount })
            : undefined
        }
      />
      {Boolean(field.helpText) && (
        <Text variant="bodySmall" color="textSecondary">
          {field.helpText}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  separated: { marginTop: spacing.sm },
}));

export default SectionField;
