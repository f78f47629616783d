import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../../Components/IconButton';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { makeStyles } from '../../../../Themes';
import useContactLinks from '../useContactLinks';

// Lets a long e-mail address wrap before its domain.
const ZERO_WIDTH_SPACE = '\u200B';

/** One value of a contact with a copy button. A press opens `url`, if there is one. */
const DetailRow = ({ icon, label, value, url }) => {
  const { t } = useTranslation('contacts');
  const { openUrl, copyText } = useContactLinks();
  const styles = useStyles();
  const Container = url ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container
        {...(url && { role: 'link', onPress: () => openUrl(url) })}
        style={styles.content}
      >
        <IconCircle icon={icon} />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="bodyLarge">
            {value.replace('@', `${ZERO_WIDTH_SPACE}@`)}
          </Text>
        </View>
      </Container>
      <IconButton
        icon="content-copy"
        label={t('detail.copyNamed', { label })}
        onPress={() => copyText(value)}
        style={styles.copy}
      />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  texts: { flex: 1 },
  copy: { marginTop: spacing.sm, marginRight: spacing.xs },
}));

export default DetailRow;
