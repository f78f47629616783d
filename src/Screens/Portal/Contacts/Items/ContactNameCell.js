import { View } from 'react-native';
import ContactAvatar from '../../../../Components/ContactAvatar';
import Text from '../../../../Components/Text';
import { getAffiliation } from '../../../../Core/contacts/contact';
import useContactName from '../../../../Hooks/useContactName';
import { makeStyles } from '../../../../Themes';

const ContactNameCell = ({ contact }) => {
  const getContactName = useContactName();
  const styles = useStyles();
  const affiliation = contact.payload && getAffiliation(contact.payload);

  return (
    <View style={styles.cell}>
      <ContactAvatar payload={contact.payload} size={36} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {getContactName(contact)}
        </Text>
        {Boolean(affiliation) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {affiliation}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
  },
  texts: { flex: 1 },
}));

export default ContactNameCell;
