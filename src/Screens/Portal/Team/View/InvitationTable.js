import { useTranslation } from 'react-i18next';
import Banner from '../../../../Components/Banner';
import CopyableText from '../../../../Components/CopyableText';
import Dialog from '../../../../Components/Dialog';
import IconCircle from '../../../../Components/IconCircle';
import DataTable from '../../../../Components/Portal/DataTable';
import Menu from '../../../../Components/Portal/Menu';
import StatusPill from '../../../../Components/StatusPill';
import { usePlatform } from '../../../../Context/PlatformContext';
import useFormatters from '../../../../Hooks/useFormatters';
import NameCell from '../Items/NameCell';
import TableHeading from '../Items/TableHeading';
import useGroupNames from '../useGroupNames';
import useInvitationActions from '../useInvitationActions';

const PAGE_SIZE = 5;
const STATE_PILLS = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  expired: { tone: 'warning', icon: 'timer-sand-complete' },
};

/** The invitations that are not yet accepted; renders nothing when there are none. */
const InvitationTable = ({ team: { invitations, groups }, onChanged }) => {
  const { t } = useTranslation('team');
  const { clock } = usePlatform();
  const { formatDate } = useFormatters();
  const getGroupNames = useGroupNames(groups);
  const { getMenuItems, link, closeLink } = useInvitationActions(onChanged);
  const getState = ({ expiresAt, deliveryState }) =>
    Date.parse(expiresAt) < clock.now() ? 'expired' : deliveryState;

  const columns = [
    {
      key: 'email',
      title: t('account:email'),
      flex: 3,
      minWidth: 200,
      render: invitation => (
        <NameCell
          leading={<IconCircle icon="email-outline" tone="neutral" size={36} />}
          title={invitation.email}
          subtitle={`${t(`common:role.${invitation.role}`)} · ${getGroupNames(
            invitation.groupIds,
          )}`}
        />
      ),
    },
    {
      key: 'state',
      title: t('invitations.state'),
      width: 164,
      render: invitation => (
        <StatusPill
          label={t(`invitations.states.${getState(invitation)}`)}
          {...STATE_PILLS[getState(invitation)]}
        />
      ),
    },
    {
      key: 'expiresAt',
      title: t('invitations.validUntil'),
      width: 148,
      color: 'textSecondary',
      render: invitation => formatDate(invitation.expiresAt),
    },
    {
      key: 'actions',
      title: t('common:actions'),
      width: 48,
      isTitleHidden: true,
      render: invitation => (
        <Menu
          label={t('common:moreActions', { name: invitation.email })}
          items={getMenuItems(invitation)}
        />
      ),
    },
  ];

  if (invitations.length === 0) {
    return null;
  }
  return (
    <>
      {invitations.some(invitation => getState(invitation) === 'failed') && (
        <Banner tone="warning" message={t('invitations.failureHint')} />
      )}
      <DataTable
        label={t('invitations.title')}
        header={
          <TableHeading
            title={t('invitations.title')}
            count={invitations.length}
          />
        }
        columns={columns}
        rows={invitations}
        pageSize={PAGE_SIZE}
      />
      {link && (
        <Dialog
          title={t('invitations.linkTitle')}
          message={t('invitations.linkMessage', {
            email: link.email,
            date: formatDate(link.expiresAt),
          })}
          width={560}
          onClose={closeLink}
          actions={[{ title: t('common:done'), onPress: closeLink }]}
        >
          <CopyableText text={link.url} testID="invitation-link" />
        </Dialog>
      )}
    </>
  );
};

export default InvitationTable;
