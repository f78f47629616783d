import { useTranslation } from 'react-i18next';
import Select from '../../../../Components/Portal/Select';

const ROLES = ['member', 'admin'];

/** The role and the groups of a user or an invitation; `value` is `{ role, groupIds }`. */
const MembershipFields = ({ groups, value, onChange, isDisabled }) => {
  const { t } = useTranslation('team');

  return (
    <>
      <Select
        label={t('role.label')}
        options={ROLES.map(role => ({
          value: role,
          label: t(`common:role.${role}`),
          description: t(`role.${role}`),
        }))}
        value={value.role}
        onChange={role => onChange({ ...value, role })}
        isDisabled={isDisabled}
      />
      <Select
        isMultiple
        label={t('tabs.groups')}
        placeholder={t(groups.length > 0 ? 'noGroup' : 'groups.emptyTitle')}
        hint={value.role === 'member' ? t('noGroupHint') : null}
        options={groups.map(group => ({ value: group.id, label: group.name }))}
        value={value.groupIds}
        onChange={groupIds => onChange({ ...value, groupIds })}
        isDisabled={isDisabled || groups.length === 0}
      />
    </>
  );
};

export default MembershipFields;
