import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../../Components/EmptyState';
import Icon from '../../../Components/Icon';
import ListGroup from '../../../Components/Phone/ListGroup';
import Screen from '../../../Components/Phone/Screen';
import Text from '../../../Components/Text';
import { usePlatform } from '../../../Context/PlatformContext';
import {
  getDirectionsUrl,
  getMailUrl,
  getPhoneUrl,
} from '../../../Core/contacts/links';
import useFormatters from '../../../Hooks/useFormatters';
import { selectRecord } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import DetailRow from './Items/DetailRow';
import ContactHero from './View/ContactHero';

const DETAILS = [
  { field: 'phone', icon: 'phone-outline', getUrl: getPhoneUrl },
  { field: 'mobile', icon: 'cellphone', getUrl: getPhoneUrl },
  { field: 'email', icon: 'email-outline', getUrl: getMailUrl },
  { field: 'company', icon: 'domain' },
  { field: 'address', icon: 'map-marker-outline', getUrl: getDirectionsUrl },
];

const ContactDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('contacts');
  const { config } = usePlatform();
  const format = useFormatters();
  const styles = useStyles();
  const contact = useSelector(state =>
    selectRecord(state, 'contact', route.params.contactId),
  );
  const payload = contact?.payload;

  if (!payload) {
    return (
      <Screen isScrollable title={t('detail.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('detail.unavailable')}
          message={
            contact
              ? t('detail.unreadable', { id: contact.id })
              : t('detail.removed')
          }
        />
      </Screen>
    );
  }

  const details = DETAILS.filter(({ field }) => payload[field]);
  return (
    <Screen
      isScrollable
      title={t('detail.title')}
      onBack={navigation.goBack}
      hero={<ContactHero payload={payload} />}
    >
      {details.length > 0 && (
        <ListGroup>
          {details.map(({ field, icon, getUrl }) => (
            <DetailRow
              key={field}
              icon={icon}
              label={t(`fields.${field}`)}
              value={payload[field]}
              url={getUrl?.(payload[field], config.osName)}
            />
          ))}
        </ListGroup>
      )}
      {Boolean(payload.notes) && (
        <ListGroup>
          <DetailRow
            icon="note-text-outline"
            label={t('fields.notes')}
            value={payload.notes}
          />
        </ListGroup>
      )}
      <View style={styles.footer}>
        <Icon name="lock-outline" size={16} />
        <Text variant="caption" color="textSecondary" style={styles.footerText}>
          {t('detail.updated', { date: format.formatDate(contact.updatedAt) })}
        </Text>
      </View>
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  footerText: { flexShrink: 1 },
}));

export default ContactDetailScreen;
