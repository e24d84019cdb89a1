import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { completeCard, enterPin, expectHeading, openLearnerHome, openLearnerMode, openPinPad } from '../support/flows';
import { getDate, waitForStableDate } from '../support/timeZone';

async function leaveLearnerMode(page: Page) {
  await openPinPad(page);
  await enterPin(page);
}

test(
  'checking all cards shows the reward, and Progress shows 100% with the reward earned',
  { tag: '@acceptance' },
  async ({ page, caregiver }) => {
    const learner = await caregiver.createLearner();
    await caregiver.scheduleRoutine(learner.id);
    await openLearnerMode(page, caregiver, learner.id);

    await completeCard(page, 'Turn on the water');
    await completeCard(page, 'Wash your face');
    await completeCard(page, 'Dry your face');
    await completeCard(page, 'Put on your shirt');

    await expectHeading(page, 'All done!');
    await expect(page.getByText('Play ball outside')).toBeVisible();

    await leaveLearnerMode(page);
    await page.getByRole('tab', { name: 'Progress' }).click();

    const routine = page.getByRole('button', { name: 'Good morning, 4 of 4 done, 100%' });
    await expect(routine).toContainText('100%');
    await expect(routine).toContainText('Reward earned');
  },
);

test('checks made offline on a shared phone count on Today and in Progress', async ({ page, context, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await openLearnerMode(page, caregiver, learner.id);
  await completeCard(page, 'Turn on the water');
  await context.setOffline(true);

  await completeCard(page, 'Wash your face');
  await leaveLearnerMode(page);

  await expect(page.getByRole('button', { name: 'Good morning, 2 of 4 done' })).toBeVisible();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('button', { name: 'Good morning, 2 of 4 done, 50%' })).toBeVisible();
});

test.describe('a caregiver in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('sees the date and check times of a learner in Auckland', async ({ page, caregiver }) => {
    const timeZone = 'Pacific/Auckland';
    await waitForStableDate(timeZone);
    const learner = await caregiver.createLearner({ timeZone });
    const entry = await caregiver.scheduleRoutine(learner.id, {}, { date: getDate(0, timeZone) });
    await caregiver.checkCards(entry, 1);
    const { completions } = await caregiver.sendRequest<typeof entry>('GET', `/schedule/${entry.id}`);
    const checkedAt = new Date(completions[0]!.checked_at);
    const expectedDate = checkedAt.toLocaleDateString('en-US', { timeZone, month: 'long', day: 'numeric' });
    const expectedTime = checkedAt.toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' });

    await openLearnerHome(page, caregiver, learner.id);

    await expect(page.getByRole('button', { name: `${expectedDate}, today, selected` })).toBeVisible();
    await expect(page.getByText('1/4')).toBeVisible();
    await page.getByRole('tab', { name: 'Progress' }).click();
    await expect(page.getByRole('checkbox', { name: 'Turn on the water' })).toContainText(expectedTime);
  });
});
