import { parseStoragePath } from './parseStoragePath';

test('splits a path into its area and segments', () => {
  expect(parseStoragePath('data/users/a.bin')).toEqual({
    area: 'data',
    segments: ['users', 'a.bin'],
  });
});

test.each(['/etc/hosts', 'data/../x', 'cache/./x', 'data//x', 'other/x'])(
  'refuses %s',
  path => {
    expect(() => parseStoragePath(path)).toThrow('path must start with');
  },
);
