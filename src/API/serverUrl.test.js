import { normalizeServerUrl } from './serverUrl';

const RELEASE_CONFIG = { isHttpAllowed: false };

test.each([
  [' Forms.Example.com ', 'https://forms.example.com'],
  ['HTTPS://forms.example.com:443/', 'https://forms.example.com'],
  ['https://forms.example.com/portal/sign-in', 'https://forms.example.com'],
  ['example.com:8443/sealsheet/', 'https://example.com:8443/sealsheet'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('normalises %p', (text, expected) => {
  expect(normalizeServerUrl(text, RELEASE_CONFIG)).toBe(expected);
});

test.each([
  ['', 'server_url_invalid'],
  ['ftp://example.com', 'server_url_invalid'],
  ['jonas@example.com', 'server_url_invalid'],
  ['example .com', 'server_url_invalid'],
  ['HTTP://example.com', 'https_required'],
])('refuses %p', (text, code) => {
  expect(() => normalizeServerUrl(text, RELEASE_CONFIG)).toThrow(
    expect.objectContaining({ code }),
  );
});
