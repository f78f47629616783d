import { useTranslation } from 'react-i18next';
import ActionMenu from '../../../../Components/Phone/ActionMenu';

const FailedItemMenu = ({ item, actions, onClose }) => {
  const { t } = useTranslation('outbox');

  return (
    <ActionMenu
      title={item.formName || t('unnamed')}
      subtitle={item.title}
      onClose={onClose}
      actions={[
        {
          icon: 'refresh',
          label: t('common:retry'),
          onPress: () => actions.retryItem(item),
        },
        {
          icon: 'eye-outline',
          label: t('actions.view'),
          onPress: () => actions.viewItem(item),
        },
        {
          icon: 'pencil-outline',
          label: t('actions.reopen'),
          description: t('actions.reopenHint'),
          onPress: () => actions.reopenItem(item),
        },
        {
          icon: 'trash-can-outline',
          tone: 'danger',
          label: t('common:delete'),
          onPress: () => actions.deleteItem(item),
        },
      ]}
    />
  );
};

export default FailedItemMenu;
