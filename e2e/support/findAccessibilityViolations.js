import AxeBuilder from '@axe-core/playwright';

/** Returns one line for each serious or critical axe finding on the page. */
export const findAccessibilityViolations = async page => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
};
