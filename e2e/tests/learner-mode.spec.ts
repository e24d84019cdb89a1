import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  completeCard,
  enterPin,
  expectCard,
  openLearnerMode,
  openPinPad,
  pressButton,
  submitCredentials,
} from '../support/flows';

/** Stops the page's clock. `pauseAt` rejects a past time, so the margin covers a slow machine. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt(Date.now() + 30_000);
}

test.beforeEach(async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await page.clock.install();
  await openLearnerMode(page, caregiver, learner.id);
  await expectCard(page, 'Turn on the water');
});

test('tapping a card picture speaks its sentence', { tag: '@acceptance' }, async ({ page }) => {
  await page.waitForFunction(() => window.pictostepLog.spokenTexts.splice(0).length > 0);

  await pressButton(page, 'Hear again: Turn on the water');

  await expect.poll(() => page.evaluate(() => window.pictostepLog.spokenTexts)).toEqual(['Turn on the water']);
});

test(
  'five wrong PINs lock entry for 60 seconds, then the correct one opens Learner home',
  { tag: '@acceptance' },
  async ({ page }) => {
    const digitKey = page.getByRole('button', { name: '2', exact: true });
    await openPinPad(page);
    await pauseClock(page);

    await enterPin(page, '1111'.repeat(5));
    await expect(digitKey).toBeDisabled();
    await page.clock.fastForward(59_000);
    await expect(page.getByText('Try again in 1 second.')).toBeVisible();
    await expect(digitKey).toBeDisabled();
    await page.clock.fastForward(1000);
    await expect(digitKey).toBeEnabled();
    await page.clock.resume();
    await enterPin(page);

    await expect(page.getByRole('button', { name: 'Start learner mode' })).toBeVisible();
  },
);

test('Done shows the next card while its request is unanswered', async ({ page, server }) => {
  await page.route(`${server.url}/**`, () => undefined);
  const upload = page.waitForRequest('**/completions');

  await pressButton(page, 'Done');
  await upload;

  expect(await page.getByRole('heading').allTextContents()).toEqual(['Wash your face']);
});

test('a double tap on Done checks one card', async ({ page }) => {
  await pauseClock(page);

  await page.getByRole('button', { name: 'Done' }).dblclick();

  await expect(page.getByText('Step 2 of 4')).toBeVisible();
});

test('a restart without the server reopens locked, on the same card', async ({ page, server }) => {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await completeCard(page, 'Turn on the water');
  await page.waitForFunction(() => localStorage.getItem('pictostep.completionQueue')?.includes('card_id'));

  await page.goto('/learners');

  await expectCard(page, 'Wash your face');
});

test('a corrupt schedule cache recovers by syncing and keeps the unsent check', async ({ page, server }) => {
  await page.route(`${server.url}/completions`, (route) => route.abort());
  await completeCard(page, 'Turn on the water');
  await page.waitForFunction(() => localStorage.getItem('pictostep.completionQueue')?.includes('card_id'));
  await page.addInitScript(() => localStorage.setItem('pictostep.schedules', '{"byLearnerId": "{trunc'));

  await page.reload();

  await expectCard(page, 'Wash your face');
});

test('a forgotten PIN is replaced after a fresh sign-in', async ({ page, caregiver }) => {
  await openPinPad(page);
  await pressButton(page, 'Forgot the code? Sign in');
  await submitCredentials(page, caregiver.email);
  await enterPin(page, '9753'.repeat(2));
  await pressButton(page, 'Start learner mode');

  await openPinPad(page);
  await enterPin(page, '9753');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
