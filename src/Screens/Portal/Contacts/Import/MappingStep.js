import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../../Components/Banner';
import Checkbox from '../../../../Components/Checkbox';
import Dialog from '../../../../Components/Dialog';
import DataTable from '../../../../Components/Portal/DataTable';
import Select from '../../../../Components/Portal/Select';
import Text from '../../../../Components/Text';
import { COLUMN_TARGETS } from '../../../../Core/contacts/import/options';
import { listColumnExamples } from '../../../../Core/contacts/import/table';
import { makeStyles } from '../../../../Themes';
import EncodingSelect from './EncodingSelect';

const IGNORED_VALUE = 'ignored';

const MappingStep = ({ file, mapping, onChange, onBack, onClose }) => {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const { source, columns, isHeaderImported } = mapping;
  const examples = useMemo(() => listColumnExamples(source), [source]);
  const hasKnownHeader = source.columns.some(column => column.target);
  const shownColumns = columns.filter(
    column => examples[column.index] || isHeaderImported,
  );
  const emptyColumnCount = columns.length - shownColumns.length;

  const targetOptions = [
    { value: IGNORED_VALUE, label: t('import.ignoreColumn') },
    ...COLUMN_TARGETS.map(value => ({ value, label: t(`fields.${value}`) })),
  ];
  const getHeader = column =>
    column.header || t('import.unnamedColumn', { number: column.index + 1 });
  const setTarget = (changedColumn, value) => {
    const target = value === IGNORED_VALUE ? null : value;
    onChange({
      columns: columns.map(column =>
        column === changedColumn ? { ...column, target } : column,
      ),
    });
  };

  const tableColumns = [
    {
      key: 'header',
      title: t('import.column'),
      isStrong: true,
      render: getHeader,
    },
    {
      key: 'example',
      title: t('import.example'),
      color: 'textSecondary',
      render: column => examples[column.index],
    },
    {
      key: 'target',
      title: t('import.target'),
      width: 232,
      render: column => (
        <Select
          isLabelHidden
          label={t('import.targetOf', { name: getHeader(column) })}
          options={targetOptions}
          value={column.target ?? IGNORED_VALUE}
          variant={column.target ? 'filled' : 'outline'}
          icon={column.target ? 'check' : undefined}
          onChange={value => setTarget(column, value)}
        />
      ),
    },
  ];

  return (
    <Dialog
      title={t('import.mappingTitle')}
      message={t('import.mappingMessage', {
        name: file.fileName,
        rowNumber: source.headerRow.rowNumber,
      })}
      width={800}
      onClose={onClose}
      actions={[
        { title: t('common:back'), onPress: onBack },
        {
          title: t('common:next'),
          isDisabled: !columns.some(column => column.target),
          onPress: () => onChange({ isConfirmed: true }),
        },
      ]}
    >
      {!hasKnownHeader && (
        <>
          <Banner
            tone="warning"
            message={t('import.errors.import_header_missing')}
          />
          <Checkbox
            label={t('import.headerIsContact')}
            isChecked={isHeaderImported}
            onChange={isChecked => onChange({ isHeaderImported: isChecked })}
          />
        </>
      )}
      <View style={styles.options}>
        {source.format === 'csv' ? (
          <EncodingSelect file={file} />
        ) : (
          <Select
            label={t('import.sheet')}
            options={source.sheetNames.map(value => ({ value, label: value }))}
            value={source.sheetName}
            onChange={sheetName => file.changeOptions({ sheetName })}
          />
        )}
      </View>
      <DataTable
        label={t('import.mappingTitle')}
        columns={tableColumns}
        rows={shownColumns}
        getRowId={column => column.index}
        empty={
          <Banner tone="warning" message={t('import.errors.import_empty')} />
        }
      />
      {emptyColumnCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('import.emptyColumns', { count: emptyColumnCount })}
        </Text>
      )}
    </Dialog>
  );
};

const useStyles = makeStyles(() => ({
  options: { maxWidth: 360 },
}));

export default MappingStep;
