import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';
import { completeCard, expectHeading, fillField, openLearnerHome, pressButton } from '../support/flows';
import { getDate } from '../support/timeZone';

const FIVE_CARDS: [string, string][] = [
  ['Turn on the water', 'turn-on-water'],
  ['Wash your face', 'wash-face'],
  ['Dry your face', 'dry-face'],
  ['Brush your teeth', 'brush-teeth'],
  ['Put on your shirt', 'put-on-shirt'],
];

/** Ends on Today, which has one repeating routine of five cards. */
async function openRepeatingRoutine(page: Page, caregiver: ApiClient, repeatDays = [1, 2, 3, 4, 5, 6, 7]) {
  const learner = await caregiver.createLearner();
  const entry = await caregiver.scheduleRoutine(learner.id, { cards: FIVE_CARDS }, { repeat_days: repeatDays });
  await openLearnerHome(page, caregiver, learner.id);
  return { learner, entry };
}

async function selectDate(page: Page, daysFromToday: number) {
  await pressButton(page, /choose a date$/);
  await fillField(page, 'Date value', getDate(daysFromToday));
  await pressButton(page, 'OK');
}

test.beforeEach(({ page }) => void page.on('dialog', (dialog) => dialog.accept()));

test('updating today’s copy after a card is added turns 2/5 into 2/6 with the same checks', async ({
  page,
  caregiver,
}) => {
  const { entry } = await openRepeatingRoutine(page, caregiver);
  await caregiver.checkCards(entry, 2);
  await caregiver.addCard(entry.routine_id, 'Put on your socks', 'put-on-socks');
  await expect(page.getByText('“Good morning” was edited')).toBeVisible();
  await expect(page.getByText('2/5')).toBeVisible();

  await pressButton(page, 'Update today’s copy');

  await expect(page.getByText('2/6')).toBeVisible();
  await pressButton(page, /^Good morning/);
  await expect(page.getByRole('checkbox', { checked: true })).toContainText(['Turn on the water', 'Wash your face']);
});

test('skipping one of five cards earns the reward after four, and tomorrow keeps five', async ({ page, caregiver }) => {
  await openRepeatingRoutine(page, caregiver);

  await pressButton(page, /^Good morning/);
  await pressButton(page, 'Skip Brush your teeth');
  await expectHeading(page, 'Today · 0 of 4 done');
  await pressButton(page, 'Close');

  await selectDate(page, 1);
  await expect(page.getByText('0/5')).toBeVisible();
  await pressButton(page, 'Start learner mode');
  await completeCard(page, 'Turn on the water');
  await completeCard(page, 'Wash your face');
  await completeCard(page, 'Dry your face');
  await completeCard(page, 'Put on your shirt');
  await expectHeading(page, 'All done!');
});

test('a Wednesday that is removed from a weekday repeat does not come back', async ({ page, caregiver }) => {
  const daysUntilWednesday = 10 - new Date(getDate()).getUTCDay();
  await openRepeatingRoutine(page, caregiver, [1, 2, 3, 4, 5]);
  await selectDate(page, daysUntilWednesday);

  await pressButton(page, /^Good morning/);
  await pressButton(page, /^Remove from Wed/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(page.getByText('Nothing planned for Wed')).toBeVisible();
  await pressButton(page, /^Thursday/);
  await expect(page.getByText('0/5')).toBeVisible();
});

test('a caregiver’s check counts today and not tomorrow', async ({ page, caregiver }) => {
  await openRepeatingRoutine(page, caregiver);

  await pressButton(page, /^Good morning/);
  await page.getByRole('checkbox', { name: 'Wash your face' }).click();
  await pressButton(page, 'Close');

  await expect(page.getByText('1/5')).toBeVisible();
  await selectDate(page, 1);
  await expect(page.getByText('0/5')).toBeVisible();
});

test('a start time that is changed for all repeats applies to later dates', async ({ page, caregiver }) => {
  await openRepeatingRoutine(page, caregiver);

  await pressButton(page, /^Good morning/);
  await pressButton(page, 'Start time, Any time');
  await fillField(page, 'Time value', '08:15');
  await pressButton(page, 'OK');
  await pressButton(page, 'Change all repeats');
  await pressButton(page, 'Close');

  await selectDate(page, 20);
  await expect(page.getByText('8:15 AM · Every day')).toBeVisible();
});

test('stopping a repeat keeps today and clears tomorrow', async ({ page, caregiver }) => {
  await openRepeatingRoutine(page, caregiver);

  await pressButton(page, /^Good morning/);
  await pressButton(page, 'Stop repeating');

  await expect(page.getByRole('button', { name: 'Good morning, 0 of 5 done, Any time', exact: true })).toBeVisible();
  await selectDate(page, 1);
  await expectHeading(page, 'Nothing planned for tomorrow');
});

test('a routine that is started now comes first in Learner mode', async ({ page, caregiver }) => {
  const { learner } = await openRepeatingRoutine(page, caregiver);
  await caregiver.scheduleRoutine(
    learner.id,
    { title: 'Bedtime', cards: [['Get into bed', 'get-into-bed']] },
    { start_time: '20:00' },
  );

  await pressButton(page, /^Bedtime/);
  await pressButton(page, 'Start this routine now');
  await pressButton(page, 'Start learner mode');

  await expectHeading(page, 'Get into bed');
});
