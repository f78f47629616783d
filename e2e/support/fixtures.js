import { test as baseTest, expect } from '@playwright/test';
import { createTestTenant } from '../../dev/testing/testAccounts';
import { signInOnPhone, signInOnPortal } from './signIn';

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};

/** Collects uncaught errors and violations of the content security policy. */
const watchPage = (page, problems) => {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      problems.push(message.text());
    }
  });
};

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from the object pattern.
  // eslint-disable-next-line no-empty-pattern
  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK)),

  /** A new tenant; see `createTestTenant`. */
  tenant: async ({ stack }, provide) => {
    const tenant = await createTestTenant({ serverUrl: stack.serverUrl });
    await provide(tenant);
    await tenant.stop();
  },

  /** Opens a URL in a browser profile of its own. The test fails if the page throws. */
  openPage: async ({ browser }, provide) => {
    const contexts = [];
    const problems = [];
    await provide(async (url, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      watchPage(page, problems);
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },

  /** Opens the portal, signed in and unlocked if `account` is given. */
  openPortal: ({ stack, openPage }, provide) =>
    provide(async (account, contextOptions) => {
      const page = await openPage(stack.portalUrl, contextOptions);
      if (account) {
        await signInOnPortal(page, account);
      }
      return page;
    }),

  /** Opens the phone preview, signed in and unlocked if `account` is given. */
  openPhone: ({ stack, openPage }, provide) =>
    provide(async (account, contextOptions) => {
      const page = await openPage(stack.phoneUrl, {
        ...PHONE_CONTEXT_OPTIONS,
        ...contextOptions,
      });
      if (account) {
        await signInOnPhone(page, account);
      }
      return page;
    }),
});

export { expect };
