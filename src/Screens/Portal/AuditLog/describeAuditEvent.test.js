import { createI18n } from '../../../Locales';
import { AUDIT_ACTIONS } from './auditActions';
import { describeAuditEvent } from './describeAuditEvent';

const i18n = createI18n('en');
const NAMES_BY_ID = {
  office: 'Office',
  fitters: 'Fitters',
  jonas: 'Jonas Berg',
  gas: 'Gas check',
};
const CONTEXT = {
  t: i18n.getFixedT(null, 'team'),
  getName: id => NAMES_BY_ID[id],
};

test.each([
  [
    'permission_changed',
    'submissions',
    'gas',
    { groupId: 'office', level: 'none' },
    'Office · Submissions: Gas check · No access',
  ],
  [
    'groups_changed',
    'user',
    'jonas',
    { count: '2', groupIds: 'office,fitters' },
    'Jonas Berg · Office, Fitters',
  ],
  [
    'groups_changed',
    'user',
    'jonas',
    { count: '0', groupIds: '' },
    'Jonas Berg · No group',
  ],
  [
    'group_deleted',
    'group',
    'deleted',
    { name: 'Temps', count: '1' },
    'Temps · 1 user',
  ],
  [
    'invitation_created',
    'invitation',
    'any',
    { email: 'lena@example.com', role: 'admin' },
    'lena@example.com · Admin',
  ],
  [
    'folder_deleted',
    'folder',
    '0b9f6c1e-5d0a-4c57',
    { count: '3' },
    'ID 0b9f6c1e · 3 files',
  ],
  ['form_archived', 'form', 'gas', {}, 'Gas check'],
])(
  'describeAuditEvent describes %s',
  (action, targetType, targetId, details, expected) => {
    expect(
      describeAuditEvent({ action, targetType, targetId, details }, CONTEXT),
    ).toBe(expected);
  },
);

test('every action has a title', () => {
  const titles = i18n.getResource('en', 'team', 'audit.actions');

  expect(Object.keys(titles)).toEqual(Object.keys(AUDIT_ACTIONS));
});
