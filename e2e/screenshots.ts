// `npm run screenshots`: saves each scene as build/screenshots/LAYOUT-THEME/SCENE.png.

import { test } from '@playwright/test';

import { COLOR_SCHEMES, SCENES } from './scenes';
import { Phone } from './scenes/Phone';

const OUTPUT_DIRECTORY = 'build/screenshots';
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const LAYOUTS = {
  regular: { ...REGULAR_PHONE, fontScale: 1 },
  small: { ...SMALL_PHONE, fontScale: 1 },
  'large-text': { ...REGULAR_PHONE, fontScale: 2 },
};

for (const [layoutName, { viewport, insets, fontScale }] of Object.entries(LAYOUTS)) {
  test.describe(layoutName, () => {
    test.use({ viewport });

    for (const [sceneName, openScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page, context }) => {
        const devtools = await context.newCDPSession(page);
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const phone = new Phone(page, fontScale);
        await openScene(phone);

        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await phone.waitForAnimations();
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${layoutName}-${colorScheme}/${sceneName}.png`,
          });
        }
      });
    }
  });
}
