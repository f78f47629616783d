import { expect } from '@playwright/test';
import { findAccessibilityViolations } from './findAccessibilityViolations';

/** Waits until `text` is on the page, and expects no serious or critical axe finding. */
export const expectAccessibleOnceShown = async (page, text) => {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
};
