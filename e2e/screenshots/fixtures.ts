import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { STATE_DIRECTORY } from '../../dev/scripts/serverEnvironment';
import { test as baseTest, expect } from '../fixtures';

/** Long enough for a sheet to finish opening. */
const TRANSITION_DURATION_MS = 400;
/** An overflow this small hides only padding. */
const MIN_OVERFLOW_PX = 40;

/** Names of the maximum length, 30 characters. */
export const LONG_NAMES = {
  en: 'Maximiliana Featherstonehaughs',
  ko: '박하늘별님구름햇님보다사랑스러우리 황금독수리온세상을놀라게',
};

/** Saves `<area>-<name>.png`, and `<area>-<name>-end.png` when the screen scrolls. */
type CaptureScreen = (name: string, page?: Page) => Promise<void>;

async function captureScrollEnd(page: Page, filePath: string): Promise<void> {
  const scroller = await page.evaluateHandle(
    minOverflowPx =>
      document
        .elementsFromPoint(innerWidth / 2, innerHeight * 0.65)
        .find(
          (element, _index, [topElement]) =>
            element.contains(topElement) &&
            getComputedStyle(element).overflowY === 'auto' &&
            element.scrollHeight - element.clientHeight - element.scrollTop >
              minOverflowPx,
        ),
    MIN_OVERFLOW_PX,
  );
  const element = scroller.asElement();
  if (element !== null) {
    const scrollTop = await element.evaluate(node => node.scrollTop);
    await element.evaluate(node => (node.scrollTop = node.scrollHeight));
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: filePath });
    await element.evaluate((node, top) => (node.scrollTop = top), scrollTop);
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // This rule is about a browser's scroll containers. A phone's ScrollView is natively accessible.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

export const test = baseTest.extend<{ captureScreen: CaptureScreen }>({
  async captureScreen({ page: defaultPage }, provide, { file, project }) {
    const area = path.basename(file, '.capture.ts');
    await provide(async (name, page = defaultPage) => {
      const basePath = path.join(
        STATE_DIRECTORY,
        'screenshots',
        project.name,
        `${area}-${name}`,
      );
      await page.mouse.move(0, 0);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: `${basePath}.png`,
        animations: 'disabled',
      });
      await captureScrollEnd(page, `${basePath}-end.png`);
      expect
        .soft(await findSeriousViolations(page), `axe on ${area}-${name}`)
        .toEqual([]);
    });
  },
});

export { expect };
