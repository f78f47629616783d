import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconCircle from '../../../../Components/IconCircle';
import DataTable from '../../../../Components/Portal/DataTable';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';
import FormStatusPill from '../Items/FormStatusPill';

const PAGE_SIZE = 25;

/** The forms as a table. Props that are not listed go to the DataTable. */
const FormTable = ({ getName, renderMenu, ...tableProps }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { formatRecentDateTime } = useFormatters();

  const renderName = form => (
    <View style={styles.nameCell}>
      <IconCircle
        icon={form.isUnreadable ? 'alert-outline' : 'clipboard-text-outline'}
        tone={form.status === 'published' ? 'primary' : 'neutral'}
        size={36}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getName(form)}
        </Text>
        {form.version > 0 && form.hasDraft && (
          <Text variant="caption" color="warning" numberOfLines={1}>
            {t('list.unpublishedChanges')}
          </Text>
        )}
      </View>
    </View>
  );

  const columns = [
    { key: 'name', title: t('common:name'), minWidth: 220, render: renderName },
    {
      key: 'status',
      title: t('list.status'),
      width: 140,
      render: form => <FormStatusPill status={form.status} />,
    },
    {
      key: 'version',
      title: t('list.version'),
      width: 90,
      render: form => (form.version > 0 ? String(form.version) : '–'),
    },
    {
      key: 'updatedAt',
      title: t('list.updated'),
      width: 150,
      render: form => formatRecentDateTime(form.updatedAt),
    },
    {
      key: 'menu',
      title: t('common:actions'),
      isTitleHidden: true,
      width: 56,
      align: 'right',
      render: renderMenu,
    },
  ];

  return (
    <DataTable
      label={t('list.title')}
      columns={columns}
      pageSize={PAGE_SIZE}
      {...tableProps}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  nameCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
}));

export default FormTable;
