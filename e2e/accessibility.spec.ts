import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { COLOR_SCHEMES, SCENES } from './scenes';
import { Phone } from './scenes/Phone';

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

for (const [name, openScene] of Object.entries(SCENES)) {
  test(`${name} has no accessibility violations`, async ({ page }) => {
    const phone = new Phone(page);
    await openScene(phone);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await phone.waitForAnimations();

      expect.soft(await findViolations(page), `${colorScheme} theme`).toEqual([]);
    }
  });
}
