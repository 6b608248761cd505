// Usage: npm run screenshots -- DIR [--only REGEX] [--devices a,b] [--themes a,b] [--role ROLE]
//   [--extreme-content] [--large-text]
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  closeFirebase,
  createBrowserContext,
  launchBrowser,
  signInThroughForm,
} from '../browser.js';
import { DEMO_USERS } from '../demo/users.js';
import { exitWithError } from '../scripts/processes.js';
import { captureScene, getSceneUser } from './captureScene.js';
import { SCENES } from './scenes/index.js';

const {
  values: options,
  positionals: [outputDirectory],
} = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    devices: { type: 'string', default: 'phone,tablet-portrait,tablet-landscape' },
    themes: { type: 'string', default: 'light,dark' },
    role: { type: 'string', default: 'manager' },
    'extreme-content': { type: 'boolean' },
    'large-text': { type: 'boolean' },
  },
});
if (!outputDirectory) exitWithError('Name the output directory: npm run screenshots -- DIR');

const sceneDefaults = {
  user: Object.values(DEMO_USERS).find(({ role }) => role === options.role),
  hasExtremeContent: options['extreme-content'],
  hasLargeText: options['large-text'],
};

// A step or a fault can wait for a control or a query that only the default user, a manager, has.
function supportsRole({ user, prepare, fault }) {
  return options.role === 'manager' || user !== undefined || !(prepare || fault);
}

async function captureScenes(browser, device) {
  const isPhone = device.endsWith('phone');
  const scenes = SCENES.filter(supportsRole)
    .map((scene) => ({ ...sceneDefaults, ...scene }))
    .filter(
      (scene) => new RegExp(options.only).test(scene.name) && (isPhone || !scene.isPhoneOnly),
    );

  for (const user of new Set(scenes.map(getSceneUser))) {
    const context = await createBrowserContext(browser, {
      device,
      deviceScaleFactor: isPhone ? 2 : 1,
    });
    context.setDefaultNavigationTimeout(180_000);
    if (user) {
      const page = await context.newPage();
      await signInThroughForm(page, user);
      await closeFirebase(page);
    }
    for (const scene of scenes.filter((candidate) => getSceneUser(candidate) === user)) {
      const errorMessages = await captureScene(context, scene, {
        themes: options.themes.split(','),
        getOutputFile: (theme) =>
          path.join(outputDirectory, `${device}-${theme}-${scene.name}.png`),
      });
      console.log([`${device} ${scene.name}`, ...errorMessages].join('\n  '));
      if (errorMessages.length > 0) process.exitCode = 1;
    }
    await context.close();
  }
}

const browser = await launchBrowser();
try {
  await Promise.all(options.devices.split(',').map((device) => captureScenes(browser, device)));
} finally {
  await browser.close();
}
