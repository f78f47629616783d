import { useTranslation } from 'react-i18next';
import Menu from '../../../Components/Portal/Menu';
import { useIsNarrowWindow } from '../../../Components/Portal/SidePanel';
import StatusPill from '../../../Components/StatusPill';
import { KIND_TONES } from '../../../Components/ContactAvatar';
import useContactName from '../../../Hooks/useContactName';
import ContactNameCell from './Items/ContactNameCell';

/** Returns the DataTable columns of the contact list. */
const useContactColumns = ({ actions, canManage, onOpenContact }) => {
  const { t } = useTranslation('contacts');
  const getContactName = useContactName();
  const isNarrow = useIsNarrowWindow();

  const renderMenu = contact =>
    canManage(contact) && (
      <Menu
        label={t('common:moreActions', { name: getContactName(contact) })}
        items={[
          {
            title: t('common:edit'),
            icon: 'pencil-outline',
            onPress: () => onOpenContact(contact),
          },
          {
            title: t('common:move'),
            icon: 'folder-move-outline',
            onPress: () => actions.move([contact]),
          },
          {
            title: t('common:delete'),
            icon: 'trash-can-outline',
            isDanger: true,
            onPress: () => actions.remove([contact]),
          },
        ]}
      />
    );

  return [
    {
      key: 'name',
      title: t('common:name'),
      minWidth: 180,
      render: contact => <ContactNameCell contact={contact} />,
    },
    {
      key: 'phone',
      title: t('fields.phone'),
      width: 164,
      render: ({ payload }) => payload?.phone || payload?.mobile,
    },
    !isNarrow && {
      key: 'email',
      title: t('fields.email'),
      color: 'textSecondary',
      render: ({ payload }) => payload?.email,
    },
    !isNarrow && {
      key: 'kind',
      title: t('fields.kind'),
      width: 108,
      render: ({ payload }) =>
        payload && (
          <StatusPill
            label={t(`kinds.${payload.kind}`)}
            tone={KIND_TONES[payload.kind]}
          />
        ),
    },
    {
      key: 'actions',
      title: t('common:actions'),
      isTitleHidden: true,
      width: 48,
      render: renderMenu,
    },
  ].filter(Boolean);
};

export default useContactColumns;
