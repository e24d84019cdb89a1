import { PASSWORD, type RoutineOptions } from '../support/ApiClient';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  completeCard,
  dismissReward,
  enterPin,
  expectCard,
  openLearnerHome,
  openLearnerMode,
  openPinPad,
  pressButton,
} from '../support/flows';

const LONG_ROUTINE_SYMBOL_IDS =
  `wake-up get-out-of-bed go-to-bathroom flush-toilet wash-hands wash-face dry-face take-off-pajamas
  put-on-shirt put-on-pants put-on-socks brush-hair eat-breakfast brush-teeth pack-lunch zip-bag put-on-shoes put-on-coat
  pick-up-bag get-on-bus`.split(/\s+/);

const BEDTIME: RoutineOptions = {
  title: 'Bedtime',
  cards: [
    ['Brush your teeth', 'brush-teeth'],
    ['Get into bed', 'get-into-bed'],
    ['Turn off the light', 'turn-off-light'],
  ],
  reward: { text: 'One more story', symbol_id: 'open-book' },
};

test('card and reward', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await openLearnerMode(page, caregiver, learner.id);
  await completeCard(page, 'Turn on the water');
  await captureScreen(page, 'learner-mode/card', ['small', 'large-text', 'tablet', 'tablet-portrait']);
  for (const text of ['Wash your face', 'Dry your face', 'Put on your shirt']) await completeCard(page, text);
  await captureScreen(page, 'learner-mode/reward', ['small', 'large-text', 'tablet']);
});

for (const cardCount of [1, 10, 20]) {
  test(`${cardCount} cards with the longest texts`, async ({ page, caregiver }) => {
    const learner = await caregiver.createLearner();
    const entry = await caregiver.scheduleRoutine(learner.id, {
      title: 'Getting ready for school on a winter day',
      cards: LONG_ROUTINE_SYMBOL_IDS.slice(0, cardCount).map((symbolId) => [
        'Put on your warm woollen socks',
        symbolId,
      ]),
    });
    if (cardCount > 1) await caregiver.checkCards(entry, cardCount / 2);
    await openLearnerMode(page, caregiver, learner.id);
    await captureScreen(page, `learner-mode/cards-${cardCount}`, ['small', 'large-text', 'tablet']);
  });
}

test('between several routines', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  const bedtime = await caregiver.scheduleRoutine(learner.id, BEDTIME, { start_time: '19:30' });
  await caregiver.checkCards(await caregiver.scheduleRoutine(learner.id, {}, { start_time: '07:00' }));
  await openLearnerMode(page, caregiver, learner.id);
  await captureScreen(page, 'learner-mode/reward-with-day', ['small', 'tablet']);
  await dismissReward(page);
  await captureScreen(page, 'learner-mode/waiting', ['small', 'large-text', 'tablet']);
  await caregiver.checkCards(bedtime);
  await dismissReward(page);
  await captureScreen(page, 'learner-mode/all-done', ['small', 'large-text', 'tablet']);
});

test('states without a card', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openLearnerMode(page, caregiver, learner.id);
  await captureScreen(page, 'learner-mode/empty', ['small', 'tablet']);

  await caregiver.checkCards(await caregiver.scheduleRoutine(learner.id, { reward: { text: '', symbol_id: null } }));
  await expectCard(page, 'All done!');
  await captureScreen(page, 'learner-mode/no-reward');

  await caregiver.sendRequest('DELETE', `/learners/${learner.id}`);
  await expectCard(page, 'This phone no longer has access');
  await captureScreen(page, 'learner-mode/access-revoked');
});

test('offline beyond the cached days', async ({ page, caregiver, server }) => {
  await openLearnerMode(page, caregiver, (await caregiver.createLearner()).id);
  await expectCard(page, 'No tasks today');
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 8 * 86_400_000);
  await page.reload();
  await expectCard(page, 'Ask for help to connect');
  await captureScreen(page, 'learner-mode/outside-cache', ['small']);
});

test('secret code', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ hasPin: false });
  await caregiver.scheduleRoutine(learner.id);
  await openLearnerHome(page, caregiver, learner.id);
  await pressButton(page, 'Start learner mode');
  await captureScreen(page, 'secret-code/choose', ['small']);
  await enterPin(page);
  await enterPin(page);

  await page.getByRole('button', { name: 'Caregiver lock' }).hover();
  await page.mouse.down();
  await page.waitForTimeout(800);
  await page.screenshot({ path: 'screenshots/secret-code/holding.light.png' });
  await expect(page.getByText('Enter the secret code')).toBeVisible();
  await page.mouse.up();
  await pressButton(page, 'Close');

  await openPinPad(page);
  await enterPin(page, '11');
  await captureScreen(page, 'secret-code/enter', ['small', 'large-text', 'tablet']);
  await enterPin(page, '11');
  await captureScreen(page, 'secret-code/wrong');
  await enterPin(page, '1'.repeat(16));
  await captureScreen(page, 'secret-code/locked-out');

  await pressButton(page, 'Forgot the code? Sign in');
  await captureScreen(page, 'secret-code/forgotten', ['small']);
  await page.getByLabel('Email', { exact: true }).fill(caregiver.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Choose a new code')).toBeVisible();
  await captureScreen(page, 'secret-code/replace');
});
