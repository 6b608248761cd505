import { requireSettings } from './settings.js';

test('names each missing setting', () => {
  expect(() =>
    requireSettings({ API_KEY: '', REGION: 'europe-west1', PROJECT_ID: undefined }),
  ).toThrow('Missing settings: API_KEY, PROJECT_ID.');
});
