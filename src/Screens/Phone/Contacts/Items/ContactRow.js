import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ContactAvatar from '../../../../Components/ContactAvatar';
import IconButton from '../../../../Components/IconButton';
import ListRow from '../../../../Components/Phone/ListRow';
import { getAffiliation } from '../../../../Core/contacts/contact';
import { getCallUrl } from '../../../../Core/contacts/links';
import useContactName from '../../../../Hooks/useContactName';
import useContactLinks from '../useContactLinks';

const ContactRow = ({ contact, position }) => {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { openUrl } = useContactLinks();
  const name = useContactName()(contact);
  const { payload } = contact;
  const callUrl = payload && getCallUrl(payload);

  return (
    <ListRow
      position={position}
      leading={<ContactAvatar payload={payload} />}
      title={name}
      subtitle={payload && getAffiliation(payload)}
      onPress={() =>
        navigation.navigate('ContactDetail', { contactId: contact.id })
      }
      action={
        callUrl && (
          <IconButton
            icon="phone-outline"
            color="primary"
            label={t('detail.callNamed', { name })}
            onPress={() => openUrl(callUrl)}
          />
        )
      }
    />
  );
};

export default memo(ContactRow);
