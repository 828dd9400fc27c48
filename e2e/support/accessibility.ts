import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** A soft assertion, so that one run reports the violations of every state. */
export async function expectNoAxeViolations(page: Page, screenName = 'screen') {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames; the default mode opens a second page for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
  expect.soft(descriptions, `axe-core violations on ${screenName}`).toEqual([]);
}
