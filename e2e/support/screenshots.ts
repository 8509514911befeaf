import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Longer than a sheet's animation, which is the app's longest. */
const ANIMATION_TIMEOUT_MS = 400;

/** The rules that also apply to a native screen: contrast, and a name for every control. */
const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'role-img-alt',
];

/** Writes screenshots/<device>/<name>.png, and checks the screen's contrast and labels. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const deviceName = test.info().project.name;
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `screenshots/${deviceName}/${name}.png` });

  if (deviceName !== 'phone') return;
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, runOnly: ACCESSIBILITY_RULES })
    .analyze();
  const messages = violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${html}\n${failureSummary}`),
  );
  expect.soft(messages, `accessibility of ${name}`).toEqual([]);
}
