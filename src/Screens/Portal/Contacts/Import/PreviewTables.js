import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../Components/EmptyState';
import DataTable from '../../../../Components/Portal/DataTable';
import Tabs from '../../../../Components/Portal/Tabs';
import Text from '../../../../Components/Text';
import ContactNameCell from '../Items/ContactNameCell';

const PAGE_SIZE = 5;
const WARNING_TABS = ['duplicates', 'skipped', 'notices'];

const getWarningTab = ({ code, isSkipped }) => {
  if (isSkipped) {
    return 'skipped';
  }
  return code.startsWith('duplicate_') ? 'duplicates' : 'notices';
};

/** The contacts to be imported, and the duplicates, skipped rows and notices by row number. */
const PreviewTables = ({ entries, warnings, format }) => {
  const { t } = useTranslation('contacts');
  const [tab, setTab] = useState('contacts');
  const rowsByTab = {
    contacts: entries,
    duplicates: [],
    skipped: [],
    notices: [],
  };
  warnings.forEach((warning, id) =>
    rowsByTab[getWarningTab(warning)].push({ ...warning, id }),
  );

  const rowNumberColumn = {
    key: 'rowNumber',
    title: t(format === 'vcard' ? 'import.line' : 'import.row'),
    width: 68,
    color: 'textSecondary',
  };
  const contactColumns = [
    rowNumberColumn,
    {
      key: 'name',
      title: t('common:name'),
      flex: 1.2,
      render: entry => <ContactNameCell contact={entry} />,
    },
    {
      key: 'phone',
      title: t('fields.phone'),
      width: 156,
      render: ({ payload }) => payload.phone || payload.mobile,
    },
    {
      key: 'email',
      title: t('fields.email'),
      render: ({ payload }) => payload.email,
    },
    {
      key: 'address',
      title: t('fields.address'),
      render: ({ payload }) => payload.address.split('\n').join(', '),
    },
  ];
  const warningColumns = [
    rowNumberColumn,
    {
      key: 'reason',
      title: t('import.reason'),
      render: ({ code, value }) => (
        <Text variant="bodySmall">
          {t(`import.warnings.${code}`, { value })}
        </Text>
      ),
    },
  ];

  return (
    <>
      <Tabs
        label={t('import.previewTitle')}
        tabs={['contacts', ...WARNING_TABS].map(value => ({
          value,
          label: t(`import.tabs.${value}`),
          count: rowsByTab[value].length,
        }))}
        value={tab}
        onChange={setTab}
      />
      <DataTable
        label={t(`import.tabs.${tab}`)}
        columns={tab === 'contacts' ? contactColumns : warningColumns}
        rows={rowsByTab[tab]}
        getRowId={row => row.id ?? row.rowNumber}
        empty={
          <EmptyState
            isCompact
            icon="check"
            title={t(`import.emptyTabs.${tab}`)}
          />
        }
        pageSize={PAGE_SIZE}
        pageResetKey={tab}
      />
    </>
  );
};

export default PreviewTables;
