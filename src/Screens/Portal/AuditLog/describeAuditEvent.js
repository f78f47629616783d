import { getReportNumber } from '../../../Core/export/reportNumber';

const SHORT_ID_LENGTH = 8;

/**
 * Returns the details of an audit event as one line. The log holds ids only,
 * so names come from `getName`; a record that no longer exists shows its id.
 * @param {import('../../../API/generated/data-contracts').AuditEvent} event
 * @param {{ t: Function, getName: (id: string) => string|undefined }} context `t` has the team namespace.
 */
export const describeAuditEvent = (
  { action, targetId, targetType, details },
  { t, getName },
) => {
  const describeId = id =>
    getName(id) ?? t('audit.unknownItem', { id: id.slice(0, SHORT_ID_LENGTH) });
  const count = Number(details.count);

  const getParts = () => {
    switch (action) {
      case 'signed_in':
        return [details.deviceName];
      case 'device_revoked':
        return [describeId(details.userId), details.deviceName];
      case 'role_changed':
        return [describeId(targetId), t(`common:role.${details.role}`)];
      case 'groups_changed':
        return [
          describeId(targetId),
          count > 0
            ? details.groupIds.split(',').map(describeId).join(', ')
            : t('noGroup'),
        ];
      case 'permission_changed':
        return [
          describeId(details.groupId),
          `${t(`rights.${targetType}.title`)}: ${describeId(targetId)}`,
          t(`rights.levels.${details.level}`),
        ];
      case 'form_published':
        return [
          describeId(targetId),
          t('audit.version', { version: details.version }),
        ];
      case 'submission_deleted':
        return [describeId(details.formId), getReportNumber(targetId)];
      case 'folder_deleted':
        return [describeId(targetId), t('audit.fileCount', { count })];
      case 'contacts_deleted':
        return [describeId(targetId), t('audit.contactCount', { count })];
      default:
        break;
    }
    if (targetType === 'invitation') {
      return [details.email, t(`common:role.${details.role}`)];
    }
    if (targetType === 'group') {
      return [details.name, t('groups.userCount', { count })];
    }
    return [targetId && describeId(targetId)];
  };

  return getParts().filter(Boolean).join(' · ');
};
