import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openLearnerHome, pressButton } from '../support/flows';
import { openSeededLearner } from '../support/seed';
import { SERVER_ERROR_RESPONSE } from '../support/serverError';
import { getDate } from '../support/timeZone';

const LONGEST_TITLE = 'Getting everything ready for swimming 🏊🏊';
const LONGEST_ROUTINE = {
  title: LONGEST_TITLE,
  cards: Array<[string, string]>(20).fill(['Wash your whole face with soap', 'wash-face']),
  reward: { text: 'Half an hour of football with Grandmamma', symbol_id: 'soccer-ball' },
};

async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
}

test.describe('with 30 days of history', () => {
  test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });
  test.beforeEach(({ page, server }) => openSeededLearner(page, server));

  test('today', async ({ page, context }) => {
    await expect(page.getByText('Waiting for review')).toBeVisible();
    await captureScreen(page, 'today/full', ['tablet']);
    await pressButton(page, /^Good morning/);
    await captureScreen(page, 'today/entry-sheet', ['tablet']);
    await context.setOffline(true);
    await pressButton(page, 'Clear start time');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'today/entry-sheet-offline');
    await pressButton(page, 'Close');
    await captureScreen(page, 'today/offline');
  });

  test('reuse', async ({ page, context }) => {
    await pressButton(page, 'Reuse past routine');
    await expect(page.getByRole('button', { name: 'Use today: Bedtime' })).toBeVisible();
    await captureScreen(page, 'reuse/full', ['tablet']);
    await pressButton(page, 'Use for date: Bedtime');
    await captureScreen(page, 'reuse/schedule-sheet');
    await pressButton(page, 'Weekdays');
    await context.setOffline(true);
    await pressButton(page, 'Schedule from today');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'reuse/schedule-sheet-offline');
    await pressButton(page, 'Close');
    await pressButton(page, 'Use today: Bedtime');
    await captureScreen(page, 'reuse/offline');
  });

  test('progress', async ({ page, context }) => {
    await page.getByRole('tab', { name: 'Progress' }).click();
    await expect(page.getByRole('radio')).toHaveCount(30);
    await captureScreen(page, 'progress/full', ['tablet', 'small', 'large-text']);
    await page.getByRole('radio').nth(27).click();
    await page.mouse.wheel(0, 400);
    await captureScreen(page, 'progress/past-day');
    await context.setOffline(true);
    await page.getByRole('radio').nth(10).click();
    await page.mouse.wheel(0, -1000);
    await captureScreen(page, 'progress/offline');
  });
});

test('longest text', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ nickname: 'Maximilian-Alexander' });
  const schedule = { start_time: '10:45', repeat_days: [1, 2, 3, 4, 6, 7] };
  await caregiver.checkCards(await caregiver.scheduleRoutine(learner.id, LONGEST_ROUTINE, schedule), 2);
  await caregiver.checkCards(await caregiver.scheduleRoutine(learner.id, LONGEST_ROUTINE));
  await caregiver.scheduleRoutine(learner.id, { ...LONGEST_ROUTINE, isApproved: false });
  await openLearnerHome(page, caregiver, learner.id);
  await expect(page.getByText('2/20')).toBeVisible();
  await captureScreen(page, 'today/longest', ['small', 'large-text']);
  await scrollToEnd(page);
  await captureScreen(page, 'today/longest-end', ['small']);

  await pressButton(page, / 2 of 20 done/);
  await captureScreen(page, 'today/entry-sheet-longest', ['small', 'large-text']);
  await pressButton(page, 'Clear start time');
  await expect(page.getByText('Changed for today only.')).toBeVisible();
  await captureScreen(page, 'today/entry-sheet-time-changed');
  await scrollToEnd(page);
  await captureScreen(page, 'today/entry-sheet-end');
  await pressButton(page, 'Close');

  await pressButton(page, 'Reuse past routine');
  await captureScreen(page, 'reuse/longest', ['small', 'large-text']);
  await pressButton(page, /^Use for date/);
  await captureScreen(page, 'reuse/schedule-sheet-longest', ['small', 'large-text']);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('radio').first().hover();
  await page.mouse.wheel(0, 440);
  await captureScreen(page, 'progress/longest', ['small', 'large-text']);
});

test('edited routine and another time zone', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  const entry = await caregiver.scheduleRoutine(
    learner.id,
    {},
    { start_time: '07:00', repeat_days: [1, 2, 3, 4, 5, 6, 7] },
  );
  await caregiver.checkCards(entry, 2);
  await caregiver.addCard(entry.routine_id, 'Brush your teeth', 'brush-teeth');
  await caregiver.sendRequest('POST', `/schedule/${entry.id}/start`);
  await openLearnerHome(page, caregiver, learner.id);
  await expect(page.getByRole('button', { name: 'Update today’s copy' })).toBeVisible();
  await captureScreen(page, 'today/update-banner');

  await caregiver.sendRequest('PATCH', `/learners/${learner.id}`, { time_zone: 'Asia/Kolkata' });
  await page.goto(`/learner/${learner.id}/today?date=${getDate(11)}`);
  await expect(page.getByText('0/5')).toBeVisible();
  await captureScreen(page, 'today/future-day', ['small']);
  await pressButton(page, /^Good morning/);
  await captureScreen(page, 'today/entry-sheet-future');
});

for (const [screenName, apiPath, emptyTitle] of [
  ['today', '/schedule', 'Nothing planned for today'],
  ['reuse', '/schedule/history', 'No past routines yet'],
  ['progress', '/progress', 'No progress yet'],
] as const) {
  test(`${screenName} while loading, failed and empty`, async ({ page, caregiver, server }) => {
    const learner = await caregiver.createLearner();
    const requestPattern = `${server.url}${apiPath}?*`;
    await openLearnerHome(page, caregiver, learner.id);

    await page.route(requestPattern, () => undefined);
    await page.goto(`/learner/${learner.id}/${screenName}`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, `${screenName}/loading`);

    await page.route(requestPattern, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
    await page.reload();
    await expect(page.getByText('Couldn’t load this')).toBeVisible();
    await captureScreen(page, `${screenName}/error`);

    await page.unroute(requestPattern);
    await page.reload();
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await captureScreen(page, `${screenName}/empty`);
  });
}
