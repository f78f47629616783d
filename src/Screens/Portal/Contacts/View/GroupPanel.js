import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SidePanel from '../../../../Components/Portal/SidePanel';
import SidePanelRow from '../../../../Components/Portal/SidePanelRow';
import useRecordName from '../../../../Hooks/useRecordName';
import { selectIsAdmin } from '../../../../Redux/selectors';
import AccessSummary from '../../AccessSummary';

const GroupPanel = ({
  groups,
  contactsByGroupId,
  totalCount,
  openedGroup,
  onOpen,
}) => {
  const { t } = useTranslation('contacts');
  const getName = useRecordName();
  const isAdmin = useSelector(selectIsAdmin);

  const footer = isAdmin && openedGroup && (
    <AccessSummary
      name={getName(openedGroup)}
      targetType="contactGroup"
      targetIds={[openedGroup.id]}
    />
  );

  return (
    <SidePanel title={t('groups')} footer={footer}>
      <SidePanelRow
        icon="account-box-multiple"
        title={t('allContacts')}
        count={totalCount}
        isSelected={!openedGroup}
        onPress={() => onOpen(null)}
      />
      {groups.map(group => (
        <SidePanelRow
          key={group.id}
          icon="folder-account"
          title={getName(group)}
          count={contactsByGroupId.get(group.id)?.length ?? 0}
          isSelected={group === openedGroup}
          onPress={() => onOpen(group.id)}
        />
      ))}
    </SidePanel>
  );
};

export default GroupPanel;
