import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { completeCard, expectCard, linkPhone, openLearnerHome, pressButton } from '../support/flows';
import { getDate } from '../support/timeZone';

const REWARD_ALERT = { title: 'Bean finished Good morning', body: 'Reward earned: Play ball outside' };

function readAlerts(page: Page) {
  return page.evaluate(() => window.pictostepLog.notifications);
}

test(
  'two cards checked offline appear in Progress after reconnecting',
  { tag: '@acceptance' },
  async ({ page, secondPage: learnerPage, caregiver }) => {
    const learner = await caregiver.createLearner();
    await caregiver.scheduleRoutine(learner.id);
    await linkPhone(learnerPage, caregiver, learner.id);
    await expectCard(learnerPage, 'Turn on the water');
    await openLearnerHome(page, caregiver, learner.id);
    await page.getByRole('tab', { name: 'Progress' }).click();

    await learnerPage.context().setOffline(true);
    await completeCard(learnerPage, 'Turn on the water');
    await completeCard(learnerPage, 'Wash your face');
    await expect(page.getByRole('button', { name: 'Good morning, 0 of 4 done, 0%' })).toBeVisible();
    await learnerPage.context().setOffline(false);

    await expect(page.getByRole('button', { name: 'Good morning, 2 of 4 done, 50%' })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Turn on the water' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Wash your face' })).toBeChecked();
  },
);

test('a server crash during a routine loses no check and needs no user action', async ({
  page,
  secondPage: learnerPage,
  caregiver,
  server,
}) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await linkPhone(learnerPage, caregiver, learner.id);
  await openLearnerHome(page, caregiver, learner.id);
  await completeCard(learnerPage, 'Turn on the water');

  await server.killProcess();
  await completeCard(learnerPage, 'Wash your face');
  await completeCard(learnerPage, 'Dry your face');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await server.startProcess();

  await expect(page.getByRole('button', { name: /^Good morning, 3 of 4 done/ })).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('You’re offline')).toBeHidden();
  await expectCard(learnerPage, 'Put on your shirt');
});

test('an offline learner phone shows the next day after midnight', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await caregiver.scheduleRoutine(learner.id, { cards: [['Wash your hands', 'wash-hands']] }, { date: getDate(1) });
  await page.clock.install();
  await linkPhone(page, caregiver, learner.id);
  await expectCard(page, 'Turn on the water');

  await page.context().setOffline(true);
  await page.clock.fastForward('12:01:00');

  await expectCard(page, 'Wash your hands');
});

test('the caregiver sees each check live, then one alert for the reward', async ({
  page,
  secondPage: learnerPage,
  caregiver,
}) => {
  const learner = await caregiver.createLearner();
  await caregiver.checkCards(await caregiver.scheduleRoutine(learner.id), 2);
  await linkPhone(learnerPage, caregiver, learner.id);
  await openLearnerHome(page, caregiver, learner.id);
  await pressButton(page, 'Turn on alerts');

  await completeCard(learnerPage, 'Dry your face');
  await expect(page.getByRole('button', { name: /^Good morning, 3 of 4 done/ })).toBeVisible();
  await completeCard(learnerPage, 'Put on your shirt');

  await expect(page.getByRole('button', { name: /^Good morning, 4 of 4 done, reward earned/ })).toBeVisible();
  await expect.poll(() => readAlerts(page)).not.toEqual([]);
  await expect.poll(() => caregiver.sendRequest('GET', '/notifications')).toEqual([]);
  expect(await readAlerts(page)).toEqual([REWARD_ALERT]);
});

test('a reward earned while the app is closed alerts at its next opening', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  const entry = await caregiver.scheduleRoutine(learner.id);
  await caregiver.linkDevice(learner.id);
  await openLearnerHome(page, caregiver, learner.id);
  await pressButton(page, 'Turn on alerts');
  await page.waitForFunction(() => localStorage.getItem('pictostep.preferences')?.includes('"true"'));
  await page.goto('about:blank');

  await caregiver.checkCards(entry);
  await page.goto('/');

  await expect.poll(() => readAlerts(page)).toEqual([REWARD_ALERT]);
});
