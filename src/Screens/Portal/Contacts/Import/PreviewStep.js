import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import Checkbox from '../../../../Components/Checkbox';
import Dialog from '../../../../Components/Dialog';
import Select from '../../../../Components/Portal/Select';
import Spinner from '../../../../Components/Spinner';
import { convertSource } from '../../../../Core/contacts';
import { CONTACT_KINDS } from '../../../../Core/contacts/contact';
import useLeaveGuard from '../../../../Hooks/useLeaveGuard';
import useLoader from '../../../../Hooks/useLoader';
import useToast from '../../../../Hooks/useToast';
import { selectContacts } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import EncodingSelect from './EncodingSelect';
import ImportProgress from './ImportProgress';
import PreviewTables from './PreviewTables';
import useContactImport from './useContactImport';

const EMPTY_RESULT = { entries: [], warnings: [] };

const PreviewStep = ({
  file,
  mapping,
  groupOptions,
  defaultGroupId,
  onBack,
  onClose,
}) => {
  const { t } = useTranslation('contacts');
  const store = useStore();
  const { showToast } = useToast();
  const styles = useStyles();
  const { source, columns, isHeaderImported } = mapping;
  const [contactGroupId, setContactGroupId] = useState(defaultGroupId);
  const [defaultKind, setDefaultKind] = useState(CONTACT_KINDS[0]);
  const [isSkippingDuplicates, setIsSkippingDuplicates] = useState(true);
  // A snapshot: the imported contacts must not become duplicates of themselves.
  const [existingPayloads] = useState(() =>
    selectContacts(store.getState())
      .map(contact => contact.payload)
      .filter(Boolean),
  );

  const conversion = useLoader(
    useCallback(
      () =>
        convertSource(source, {
          columns,
          isHeaderImported,
          defaultKind,
          existingPayloads,
        }),
      [source, columns, isHeaderImported, defaultKind, existingPayloads],
    ),
  );
  const result = conversion.data ?? EMPTY_RESULT;
  const uniqueEntries = result.entries.filter(entry => !entry.isDuplicate);
  const duplicateCount = result.entries.length - uniqueEntries.length;
  const entries = isSkippingDuplicates ? uniqueEntries : result.entries;
  const count = entries.length;

  const contactImport = useContactImport({
    entries,
    contactGroupId,
    onDone: () => {
      showToast(t('import.done', { count }));
      onClose();
    },
  });
  useLeaveGuard(contactImport.isPending);

  if (contactImport.isStarted) {
    return (
      <ImportProgress
        contactImport={contactImport}
        totalCount={count}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('import.previewTitle')}
      message={t('import.previewMessage', { name: file.fileName })}
      width={920}
      error={conversion.error}
      onClose={onClose}
      actions={[
        { title: t('common:back'), onPress: onBack },
        {
          title: t('import.submit', { count }),
          isDisabled: count === 0,
          onPress: contactImport.run,
        },
      ]}
    >
      <View style={styles.options}>
        <Select
          label={t('import.group')}
          options={groupOptions}
          value={contactGroupId}
          onChange={setContactGroupId}
          style={styles.option}
        />
        <Select
          label={t('import.defaultKind')}
          options={CONTACT_KINDS.map(kind => ({
            value: kind,
            label: t(`kinds.${kind}`),
          }))}
          value={defaultKind}
          onChange={setDefaultKind}
          style={styles.option}
        />
        {source.format === 'vcard' && (
          <EncodingSelect file={file} style={styles.option} />
        )}
      </View>
      {duplicateCount > 0 && (
        <Checkbox
          label={t('import.skipDuplicates', { count: duplicateCount })}
          isChecked={isSkippingDuplicates}
          onChange={setIsSkippingDuplicates}
        />
      )}
      {conversion.isLoading ? (
        <Spinner label={t('import.reading')} />
      ) : (
        <PreviewTables
          entries={entries}
          warnings={result.warnings}
          format={source.format}
        />
      )}
    </Dialog>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  options: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1 },
}));

export default PreviewStep;
