import { startWebStack } from '../../dev/testing/startWebStack';

/**
 * Playwright's global set-up. The workers read the stack's addresses from E2E_STACK;
 * if it is already set, the tests run against that stack.
 */
const startStack = async () => {
  if (process.env.E2E_STACK) {
    return undefined;
  }
  const stack = await startWebStack();
  process.env.E2E_STACK = JSON.stringify(stack);
  return stack.stop;
};

export default startStack;
