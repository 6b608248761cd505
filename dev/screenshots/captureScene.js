import { closePage, waitForIdleScreen } from '../browser.js';
import { DEMO_USERS } from '../demo/users.js';
import { enlargeText, LARGE_FONT_SCALE } from './enlargeText.js';

export function getSceneUser({ user = DEMO_USERS.ana }) {
  return user;
}

/**
 * A scene is `{ name, path, user?, prepare?, fault?, fieldOverrides?, isOffline?, isPhoneOnly? }`.
 * - `user` defaults to the demo manager; null is signed out.
 * - `prepare(page)` opens a sheet or fills a form. It must save nothing, since scenes share the data.
 * - `fault` and `fieldOverrides` change query results: see dev/instrumentedDatabase.js.
 */
export async function openScene(page, scene) {
  const { fault, fieldOverrides, hasExtremeContent, hasLargeText } = scene;
  await page.addInitScript(
    (globals) => {
      Object.assign(window, globals);
      // Drops the cache, drafts and project selection of earlier scenes, and keeps the sign-in.
      Object.keys(localStorage)
        .filter((key) => key.startsWith('milepost/users/'))
        .forEach((key) => localStorage.removeItem(key));
    },
    {
      databaseProbe: { fault, fieldOverrides, hasExtremeContent, isReadOnly: true },
      fontScale: hasLargeText ? LARGE_FONT_SCALE : 1,
    },
  );
  await page.goto(`/${scene.path}`);

  if (scene.fault) await page.waitForFunction(() => window.databaseProbe.isFaultReached);
  const idleOptions = { allowsSkeleton: Boolean(scene.fault) };
  await waitForIdleScreen(page, idleOptions);
  if (scene.isOffline) await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await scene.prepare?.(page);
  if (scene.isOffline || scene.prepare || scene.fault) await waitForIdleScreen(page, idleOptions);
}

/** Saves a picture per theme, also after a failure, and returns the messages of any errors. */
export async function captureScene(context, scene, { themes, getOutputFile }) {
  const page = await context.newPage();
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errorMessages.push(message.text());
    }
  });

  await openScene(page, scene).catch((error) => errorMessages.push(error.message));
  if (scene.hasLargeText) {
    await page.evaluate(enlargeText, LARGE_FONT_SCALE);
    await waitForIdleScreen(page, { allowsSkeleton: true });
  }
  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme });
    await page.evaluate(
      () =>
        new Promise((resolve) =>
          requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
        ),
    );
    await page.screenshot({ path: getOutputFile(theme) });
  }
  page.removeAllListeners('pageerror').removeAllListeners('console');
  await closePage(page);
  return errorMessages;
}
