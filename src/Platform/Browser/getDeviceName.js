// Order matters: Edge also names Chrome, Chrome also names Safari, Android also names Linux.
const BROWSER_PATTERNS = {
  Edge: /Edg\//,
  Firefox: /Firefox\//,
  Chrome: /Chrome\//,
  Safari: /Safari\//,
};
const SYSTEM_PATTERNS = {
  Windows: /Windows/,
  iOS: /iPhone|iPad/,
  macOS: /Mac OS X/,
  Android: /Android/,
  Linux: /Linux/,
};

/** Returns a label such as `Firefox, Windows` for the list of a user's devices. */
export const getDeviceName = userAgent => {
  const findName = patterns =>
    Object.keys(patterns).find(name => patterns[name].test(userAgent));
  return [findName(BROWSER_PATTERNS) ?? 'Browser', findName(SYSTEM_PATTERNS)]
    .filter(Boolean)
    .join(', ');
};
