import { closeFirebase, closePage, waitForIdleScreen } from '../browser.js';
import { DEMO_USERS } from '../demo/users.js';
import { enlargeText, LARGE_FONT_SCALE } from './enlargeText.js';

export function getSceneUser({ user = DEMO_USERS.ana }) {
  return user;
}

/** Runs in the page before the app, whose dev entry point reads `globals`. */
function initializePage(globals) {
  Object.assign(window, globals);
  // Drops the cache, drafts and project selection of earlier scenes, and keeps the sign-in.
  Object.keys(localStorage)
    .filter((key) => key.startsWith('milepost/users/'))
    .forEach((key) => localStorage.removeItem(key));
}

async function runSceneSteps(page, { path, fault, isOffline, prepare }) {
  await page.goto(`/${path}`);
  if (fault) await page.waitForFunction(() => window.databaseProbe.isFaultReached);

  const idleOptions = { allowsSkeleton: Boolean(fault) };
  await waitForIdleScreen(page, idleOptions);
  if (isOffline) await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await prepare?.(page);
  if (isOffline || prepare || fault) await waitForIdleScreen(page, idleOptions);
}

/**
 * A scene is `{ name, path, isOffline?, isPhoneOnly? }`, plus any of:
 * - `user` defaults to the demo manager; null is signed out.
 * - `prepare(page)` opens a sheet or fills a form. It must save nothing, since scenes share the data.
 * - `fault`, `fieldOverrides` and `generatedId` change the data: see dev/instrumentedDatabase.js.
 *
 * Call closeScene before the next scene.
 */
export async function openScene(page, scene) {
  const { fault, fieldOverrides, generatedId, hasExtremeContent, hasLargeText } = scene;
  const initScript = await page.addInitScript(initializePage, {
    databaseProbe: { fault, fieldOverrides, generatedId, hasExtremeContent, isReadOnly: true },
    fontScale: hasLargeText ? LARGE_FONT_SCALE : 1,
  });
  try {
    await runSceneSteps(page, scene);
  } finally {
    await initScript.dispose();
  }
}

/** Reuses the page that closeScene left open, in which the app starts faster. */
export async function acquirePage(context) {
  return context.pages()[0] ?? context.newPage();
}

/** Closes the page only after a `prepare` step, which can leave routes or a pressed mouse button. */
export function closeScene(page, scene) {
  return scene.prepare ? closePage(page) : closeFirebase(page);
}

async function applyTheme(page, theme) {
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
      ),
  );
}

/** Saves a picture per theme, also after a failure, and returns the messages of any errors. */
export async function captureScene(context, scene, { themes, getOutputFile }) {
  const page = await acquirePage(context);
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errorMessages.push(message.text());
    }
  });

  await page.emulateMedia({ colorScheme: themes[0] });
  await openScene(page, scene).catch((error) => errorMessages.push(error.message));
  if (scene.hasLargeText) {
    await page.evaluate(enlargeText, LARGE_FONT_SCALE);
    await waitForIdleScreen(page, { allowsSkeleton: true });
  }
  for (const theme of themes) {
    await applyTheme(page, theme);
    await page.screenshot({ path: getOutputFile(theme) });
  }
  page.removeAllListeners('pageerror').removeAllListeners('console');
  await closeScene(page, scene);
  return errorMessages;
}
