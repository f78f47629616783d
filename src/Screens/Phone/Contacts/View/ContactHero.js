import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ContactAvatar from '../../../../Components/ContactAvatar';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { usePlatform } from '../../../../Context/PlatformContext';
import {
  formatContact,
  getAffiliation,
  getDisplayName,
} from '../../../../Core/contacts/contact';
import {
  getCallUrl,
  getDirectionsUrl,
  getMailUrl,
} from '../../../../Core/contacts/links';
import { makeStyles } from '../../../../Themes';
import useContactLinks from '../useContactLinks';

// The hero does not scroll, so on a short screen it leaves out the avatar.
const MIN_HEIGHT_FOR_AVATAR = 620;
const MAX_HEADLINE_LENGTH = 24;

const ContactHero = ({ payload }) => {
  const { t } = useTranslation('contacts');
  const { config } = usePlatform();
  const { openUrl, copyText } = useContactLinks();
  const { height, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const { email, address } = payload;
  const name = getDisplayName(payload);

  const createLinkAction = (key, icon, url) =>
    url && { key, icon, onPress: () => openUrl(url) };
  const actions = [
    createLinkAction('call', 'phone', getCallUrl(payload)),
    createLinkAction('mail', 'email', email && getMailUrl(email)),
    createLinkAction(
      'directions',
      'directions',
      address && getDirectionsUrl(address, config.osName),
    ),
    {
      key: 'copy',
      icon: 'content-copy',
      onPress: () => copyText(formatContact(payload)),
    },
  ].filter(Boolean);

  return (
    <View style={styles.hero}>
      {height / fontScale >= MIN_HEIGHT_FOR_AVATAR && (
        <ContactAvatar payload={payload} size={80} variant="inverse" />
      )}
      <View style={styles.names}>
        <Text
          variant={name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          color="onHeader"
          align="center"
          headingLevel={2}
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text color="onHeaderSecondary" align="center" numberOfLines={2}>
          {[getAffiliation(payload), t(`kinds.${payload.kind}`)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ key, icon, onPress }) => (
          <Touchable key={key} onPress={onPress} style={styles.action}>
            <Icon name={icon} color="onHeader" />
            <Text variant="captionStrong" color="onHeader" align="center">
              {t(`detail.${key}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  hero: { alignItems: 'center', gap: spacing.md },
  names: { alignSelf: 'stretch' },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 74,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
}));

export default ContactHero;
