import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { closePage, createBrowserContext, signInThroughForm } from '../../dev/browser.js';
import { getSceneUser, openScene } from '../../dev/screenshots/captureScene.js';
import { SCENES } from '../../dev/screenshots/scenes/index.js';

// One scene per screen. SCAN_ALL_SCENES=1 adds every sheet, dialog and state.
const SCANNED_SCENES = process.env.SCAN_ALL_SCENES
  ? SCENES
  : SCENES.filter((scene) => !scene.prepare && !scene.isPhoneOnly && !scene.user);

const contextsByUser = new Map();

async function getSignedInContext(browser, user) {
  if (!contextsByUser.has(user)) {
    const context = await createBrowserContext(browser, { device: 'small-phone' });
    contextsByUser.set(user, context);
    const page = await context.newPage();
    if (user) await signInThroughForm(page, user);
    await closePage(page);
  }
  return contextsByUser.get(user);
}

for (const scene of SCANNED_SCENES) {
  test(`${scene.name} has no serious accessibility violation`, async ({ browser }) => {
    const page = await (await getSignedInContext(browser, getSceneUser(scene))).newPage();
    await openScene(page, scene);

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    await closePage(page);

    const seriousViolations = violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact),
    );
    expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  });
}
