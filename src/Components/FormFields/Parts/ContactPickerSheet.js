import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTACT_KINDS, getDisplayName } from '../../../Core/contacts/contact';
import { createContactValue } from '../../../Core/form';
import { makeStyles } from '../../../Themes';
import Avatar from '../../Avatar';
import Button from '../../Button';
import FilterChips from '../../FilterChips';
import ListRow from '../../Phone/ListRow';
import Sheet from '../../Phone/Sheet';
import SearchableList from './SearchableList';

const KIND_FILTERS = ['all', ...CONTACT_KINDS];

const getSearchText = contact =>
  `${getDisplayName(contact)} ${contact.company ?? ''}`;

const ContactPickerSheet = ({
  field,
  contacts,
  onPick,
  onEnterNew,
  onClose,
}) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();
  const sheetRef = useRef(null);
  const [kind, setKind] = useState(() =>
    contacts.some(contact => contact.kind === field.contactKind)
      ? field.contactKind ?? 'all'
      : 'all',
  );
  const contactsOfKind = useMemo(
    () => contacts.filter(contact => kind === 'all' || contact.kind === kind),
    [contacts, kind],
  );

  const renderContact = contact => {
    const name = getDisplayName(contact);
    return (
      <ListRow
        title={name}
        subtitle={contact.company === name ? undefined : contact.company}
        leading={<Avatar name={name} tone="auto" />}
        onPress={() =>
          sheetRef.current.close(() => onPick(createContactValue(contact)))
        }
      />
    );
  };

  return (
    <Sheet
      ref={sheetRef}
      title={field.label}
      isScrollable={false}
      isFullHeight
      onClose={onClose}
      footer={
        <Button
          title={t('contact.enterNew')}
          icon="account-plus-outline"
          variant="tonal"
          style={styles.button}
          onPress={() => sheetRef.current.close(onEnterNew)}
        />
      }
    >
      <SearchableList
        items={contactsOfKind}
        getSearchText={getSearchText}
        renderItem={renderContact}
        placeholder={t('contact.search')}
        filters={
          <FilterChips
            label={t('contact.kindFilter')}
            options={KIND_FILTERS.map(value => ({
              value,
              label: t(`contact.kinds.${value}`),
            }))}
            value={kind}
            onChange={setKind}
            contentStyle={styles.filters}
          />
        }
      />
    </Sheet>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  button: { flex: 1 },
  filters: { paddingHorizontal: spacing.lg },
}));

export default ContactPickerSheet;
