import { getVisibleSections } from './sections';

const listSectionNames = (isAdmin, permissions) =>
  getVisibleSections(isAdmin, permissions).map(section => section.name);

test.each([
  ['form', 'use', ['Settings']],
  ['form', 'manage', ['Dashboard', 'FormList', 'Settings']],
  ['submissions', 'read', ['Dashboard', 'Submissions', 'Settings']],
  ['submissions', 'manage', ['Dashboard', 'Submissions', 'Tasks', 'Settings']],
  ['folder', 'read', ['Files', 'Settings']],
  ['contactGroup', 'manage', ['Contacts', 'Settings']],
])('a member with %s %s sees %j', (targetType, level, expected) => {
  expect(listSectionNames(false, [{ targetType, level }])).toEqual(expected);
});

test('an admin sees the team and the audit log without any permission', () => {
  expect(listSectionNames(true, [])).toEqual(
    expect.arrayContaining(['Team', 'AuditLog']),
  );
});
