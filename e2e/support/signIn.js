import { expect } from '@playwright/test';

// The patterns cover English and German, so that any test can run in either language.
const getEmailInput = page => page.getByRole('textbox', { name: /^E-mail/i });
const getKeyInput = page =>
  page.getByLabel(/^(Organisation key|Organisationsschlüssel)( \*)?$/);

export const submitCredentials = async (page, { email, password }) => {
  await getEmailInput(page).fill(email);
  await page.getByLabel(/^(Password|Passwort)( \*)?$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Anmelden)$/ }).click();
};

export const submitKey = async (page, key) => {
  await getKeyInput(page).fill(key);
  await page.getByRole('button', { name: /^(Unlock|Entsperren)$/ }).click();
};

export const signInOnPortal = async (page, account) => {
  await submitCredentials(page, account);
  await submitKey(page, account.key);
  await expect(page.getByRole('navigation').first()).toBeVisible();
};

export const signInOnPhone = async (page, account) => {
  await submitCredentials(page, account);
  await submitKey(page, account.key);
  await expect(page.getByRole('tablist')).toBeVisible();
};
