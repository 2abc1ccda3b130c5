import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';

import { createPhone } from './createPhone';

// The rules that carry over from a page to a phone screen.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

export { expect };

export const test = baseTest.extend({
  /** Returns a function that opens another phone. An uncaught error on any phone fails the test. */
  openPhone: async ({ browser, colorScheme, locale, timezoneId, viewport }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async () => {
      const context = await browser.newContext({
        colorScheme,
        locale,
        timezoneId,
        viewport,
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error().stack));
      return createPhone(await context.newPage(), locale.slice(0, 2));
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  phone: async ({ openPhone }, provideFixture) => provideFixture(await openPhone()),

  /** Saves `screenshots/<variant>/<name>.png` once loading is over, and scans the screen. */
  captureScreen: async ({ phone: { page } }, provideFixture, { project }) => {
    await provideFixture(async (name, { isLoading = false } = {}) => {
      if (!isLoading) {
        await expect(page.getByRole('progressbar', { name: /^(Laddar|Loading)$/ })).toHaveCount(0);
      }
      await page.waitForFunction(
        () =>
          document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
      );
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(ACCESSIBILITY_RULES)
        .exclude('[aria-hidden="true"]')
        .analyze();
      await page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
      const failures = violations.flatMap(({ nodes }) =>
        nodes.map(node => `${node.failureSummary} ${node.html}`),
      );
      expect.soft(failures, `Accessibility of ${name}`).toEqual([]);
    });
  },
});
