import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../../../Components/Phone/ListRow';
import StatusPill from '../../../../Components/StatusPill';
import { selectOutboxItems } from '../../../../Redux/selectors';

const FormRow = ({ form, position, onPress }) => {
  const { t } = useTranslation('fill');
  const draftCount = useSelector(
    state =>
      selectOutboxItems(state).filter(
        item => item.state === 'draft' && item.formId === form.id,
      ).length,
  );

  if (form.isUnreadable) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={t('common:unreadable')}
        subtitle={form.id}
        position={position}
      />
    );
  }
  return (
    <ListRow
      icon="clipboard-text-outline"
      title={form.name}
      subtitle={t('version', { version: form.version })}
      trailing={
        draftCount > 0 && (
          <StatusPill label={t('list.draftCount', { count: draftCount })} />
        )
      }
      hasChevron
      position={position}
      onPress={onPress}
    />
  );
};

export default FormRow;
