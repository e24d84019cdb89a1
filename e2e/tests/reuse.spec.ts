import type { Progress } from '../../frontend/services/api/generated';
import { expect, test } from '../support/fixtures';
import { expectHeading, fillField, openLearnerHome, pressButton } from '../support/flows';
import { openSeededLearner } from '../support/seed';
import { getDate } from '../support/timeZone';

test(
  'reusing yesterday’s completed routine adds today’s copy with all checks cleared',
  { tag: '@acceptance' },
  async ({ page, server }) => {
    const { owner, learner } = await openSeededLearner(page, server);
    const { days } = await owner.sendRequest<Progress>('GET', `/progress?learner_id=${learner.id}`);
    const [yesterdayRoutine, todayRoutine] = days
      .slice(-2)
      .map(({ routines }) => routines.find(({ title }) => title === 'Bedtime'));
    expect(yesterdayRoutine).toMatchObject({ done_count: 5, total_count: 5 });
    // The seeded routine repeats daily; without today's repeat, yesterday's entry is the one that Reuse copies.
    await owner.sendRequest('DELETE', `/schedule/${todayRoutine!.entry_id}`);

    await pressButton(page, 'Reuse past routine');
    await expect(page.getByText('Yesterday · 7:30 PM')).toBeVisible();
    await pressButton(page, 'Use today: Bedtime');

    await expectHeading(page, 'Today');
    await expect(page.getByRole('button', { name: 'Bedtime, 0 of 5 done, 7:30 PM', exact: true })).toBeVisible();
  },
);

test('“Use for date” schedules a repeating copy and opens that date', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.checkCards(await caregiver.scheduleRoutine(learner.id));
  await openLearnerHome(page, caregiver, learner.id);

  await pressButton(page, 'Reuse past routine');
  await pressButton(page, 'Use for date: Good morning');
  await pressButton(page, 'Date, Today');
  await fillField(page, 'Date value', getDate(1));
  await pressButton(page, 'OK');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pressButton(page, 'Schedule from tomorrow');

  await expectHeading(page, 'Tomorrow');
  await expect(page.getByRole('button', { name: 'Good morning, 0 of 4 done, Any time · Mon, Fri' })).toBeVisible();
});
