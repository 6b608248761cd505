// Invented logs in the style of npm, Jest, Playwright and Gradle, with their terminal codes.
const PASS = '\x1b[32mPASS\x1b[0m';
const FAIL = '\x1b[31mFAIL\x1b[0m';

const AREAS = ['address', 'cart', 'currency', 'fraud', 'order', 'pay', 'promo', 'session'];
const MODULES = ['api', 'discount', 'events', 'format', 'receipt', 'refund', 'shipping', 'store'];
const TEST_FILES = AREAS.flatMap((area) => MODULES.map((name) => `${area}/${name}.test.js`));
const LOCALES = ['en-US', 'en-GB', 'de-DE', 'fr-FR', 'es-ES', 'sv-SE', 'ja-JP', 'pt-BR'];
const BEHAVIORS = ['accepts valid input', 'rejects an empty cart', 'keeps the currency'];

const INSTALL_OUTPUT = `$ git fetch --depth=1 origin
Receiving objects:  42% (511/1216)\rReceiving objects: 100% (1216/1216), done.
$ npm ci
npm warn deprecated har-validator@5.1.5: this library is no longer supported

added 1284 packages in 46s
$ npm run lint
Checked 412 files: 0 errors, 0 warnings`;

function formatVerboseSuite(testFile) {
  const tests = BEHAVIORS.flatMap((behavior) =>
    LOCALES.map((locale, index) => `  ✓ ${behavior} in ${locale} (${index + 2} ms)`),
  );
  return [`${PASS} ${testFile}`, ...tests].join('\n');
}

export const PASSED_LOG = `${INSTALL_OUTPUT}
$ npm test
${TEST_FILES.map((testFile) => `${PASS} ${testFile}`).join('\n')}

Test Suites: 64 passed, 64 total
Tests:       1536 passed, 1536 total
`;

export const UNIT_TEST_FAILURE_LOG = `${INSTALL_OUTPUT}
$ npm test -- --verbose
${TEST_FILES.map(formatVerboseSuite).join('\n')}
${PASS} cart/coupon.test.js
${PASS} cart/quantity.test.js

${FAIL} cart/total.test.js
  ● rounds tax per line item

    Expected: 1084
    Received: 1085

      40 |   const cart = createCart(ITEMS);
    > 41 |   expect(getTotal(cart)).toBe(1084);

    at cart/total.test.js:41:27

${PASS} pay/wallet.test.js
${FAIL} order/invoice.test.js
  ● matches the cart total

    Expected: "10.84"
    Received: "10.85"

    at order/invoice.test.js:18:31

Test Suites: 2 failed, 67 passed, 69 total
Tests:       2 failed, 1561 passed, 1563 total
ERROR: Job failed: exit code 1
`;

export const END_TO_END_FAILURE_LOG = `${INSTALL_OUTPUT}
$ npx playwright test
Running 38 tests using 4 workers

  ok guest checkout (8.1s)
  ok apply a promo code (5.4s)
  ok pay in euros (9.7s)

  1) pay with a saved card

    TimeoutError: locator.click: Timeout 30000ms exceeded.
    waiting for getByRole('button', { name: 'Confirm' })

      27 |   await openBankChallenge(page);
    > 28 |   await confirmButton.click();

    at e2e/saved-card.spec.js:28:23

  1 failed
  37 passed (6.2m)
ERROR: Job failed: exit code 1
`;

export const COMPILE_FAILURE_LOG = `$ ./gradlew testRelease
Starting a Gradle Daemon
> Task :app:preBuild UP-TO-DATE
> Task :app:mergeReleaseResources
> Task :app:compileReleaseJavaWithJavac
RouteService.java:88: error: cannot find symbol
    request.setMaxWaitTime(BATCH_INTERVAL_MS);
           ^
  symbol:   method setMaxWaitTime(long)
  location: variable request of type Builder
1 error

BUILD FAILED in 1m 52s
ERROR: Job failed: exit code 1
`;
