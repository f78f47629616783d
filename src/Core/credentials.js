import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from './limits';

export const MAX_NAME_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)*$/;

/** Catches typing errors early; the server decides whether an address is valid. */
export const isEmailAddress = text =>
  text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);

/** @returns {'passwordTooShort'|'passwordTooLong'|null} The rule that a new password violates. */
export const validateNewPassword = password => {
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) {
    return 'passwordTooShort';
  }
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES
    ? 'passwordTooLong'
    : null;
};
