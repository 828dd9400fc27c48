import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** A phone scrolls by touch and by screen reader gestures, not with the Tab key. */
const DESKTOP_ONLY_RULES = ['scrollable-region-focusable'];

/** A soft assertion, so that one run reports the violations of every state. */
export async function expectNoAxeViolations(page: Page, screenName = 'screen') {
  const isPhonePreview = new URL(page.url()).pathname === '/preview.html';
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames; the default mode opens a second page for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(isPhonePreview ? DESKTOP_ONLY_RULES : [])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
  expect.soft(descriptions, `axe-core violations on ${screenName}`).toEqual([]);
}
