// Drives the browser preview for screenshots, browser tests and benchmarks.
import { chromium } from '@playwright/test';
import { DEMO_PASSWORD } from './demo/users.js';
import { findExecutable } from './scripts/processes.js';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
  'small-phone': { width: 320, height: 640 },
};

// The headless shell comes first, because it needs half the CPU time.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-sync',
      '--disable-quic',
      '--font-render-hinting=none',
      // Fails every request that is not to loopback.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
    ],
  };
}

export function launchBrowser() {
  return chromium.launch(getLaunchOptions());
}

export function createBrowserContext(
  browser,
  { device = 'phone', theme = 'light', ...options } = {},
) {
  return browser.newContext({
    baseURL: process.env.MILEPOST_PREVIEW_URL,
    viewport: VIEWPORTS[device],
    colorScheme: theme,
    locale: 'en-US',
    reducedMotion: 'reduce',
    ...options,
  });
}

export async function signInThroughForm(page, { email, password = DEMO_PASSWORD }) {
  await page.goto('/sign-in');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
}

/** Resolves once the app has rendered, its DOM has stopped changing and no skeleton is left. */
export async function waitForIdleScreen(page, { allowsSkeleton = false } = {}) {
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await page.waitForFunction(
    (ignoresSkeleton) => {
      const markup = document.body.innerHTML;
      const isStable = markup === window.previousMarkup;
      window.previousMarkup = isStable ? null : markup;
      const skeletons = [...document.querySelectorAll('[aria-label="Loading"]')];
      return (
        isStable && (ignoresSkeleton || !skeletons.some((skeleton) => skeleton.checkVisibility()))
      );
    },
    allowsSkeleton,
    { polling: 300 },
  );
}

/** Returns a step that presses buttons by accessible name, in order. */
export function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
  };
}

/** Call it before a page closes or reloads: see dev/index.js. */
export function closeFirebase(page) {
  return page.evaluate(() => window.closeFirebase?.());
}

export async function closePage(page) {
  await closeFirebase(page);
  await page.close();
}
