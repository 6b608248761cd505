import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { closeFirebase, createBrowserContext, signInThroughForm } from '../../dev/browser.js';
import {
  acquirePage,
  closeScene,
  getSceneUser,
  openScene,
} from '../../dev/screenshots/captureScene.js';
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
    await closeFirebase(page);
  }
  return contextsByUser.get(user);
}

for (const scene of SCANNED_SCENES) {
  test(`${scene.name} has no serious accessibility violation`, async ({ browser }) => {
    const page = await acquirePage(await getSignedInContext(browser, getSceneUser(scene)));
    await openScene(page, scene);

    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    await closeScene(page, scene);

    const seriousViolations = violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact),
    );
    expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  });
}
