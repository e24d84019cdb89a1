import { expect, test } from '../support/fixtures';
import {
  completeCard,
  enterLinkCode,
  enterPin,
  expectCard,
  expectHeading,
  linkPhone,
  openLearnerHome,
  openPinPad,
  pressButton,
  readAccessCode,
  submitCredentials,
} from '../support/flows';
import { fillNewRoutine } from '../support/routineFlows';

const UNLINKED_HEADING = 'This phone is no longer linked';

test(
  'a newly approved routine appears within 10 seconds on a phone linked by code',
  { tag: '@acceptance' },
  async ({ page, secondPage: learnerPage, caregiver }) => {
    await openLearnerHome(page, caregiver, (await caregiver.createLearner()).id);
    await pressButton(page, 'Link learner phone');
    await learnerPage.goto('/');
    await pressButton(learnerPage, 'This is the learner phone');
    await enterLinkCode(learnerPage, (await readAccessCode(page)).toLowerCase());
    await expectHeading(learnerPage, 'No tasks today');
    await expectHeading(page, 'Linked');

    await pressButton(page, 'Back');
    await pressButton(page, 'New routine');
    await fillNewRoutine(page, 'Clean teeth', 'brush teeth');
    await pressButton(page, 'Make steps');
    await pressButton(page, /^Approve \d+ cards$/);
    await pressButton(page, 'Schedule for today');

    await expect(learnerPage.getByText('Clean teeth')).toBeVisible({ timeout: 10_000 });
  },
);

test(
  'a scheduled draft stays off the learner phone until it is approved',
  { tag: '@acceptance' },
  async ({ page, secondPage: learnerPage, caregiver }) => {
    const learner = await caregiver.createLearner();
    await caregiver.createRoutine(learner.id, { isApproved: false });
    await linkPhone(learnerPage, caregiver, learner.id);
    await openLearnerHome(page, caregiver, learner.id);
    await page.getByRole('tab', { name: 'Routines' }).click();
    await pressButton(page, 'Options for Good morning');
    await pressButton(page, /^Schedule/);

    const syncResponse = learnerPage.waitForResponse('**/sync?*');
    await pressButton(page, 'Schedule for today');
    expect(await (await syncResponse).text()).not.toContain('Good morning');
    await expectHeading(learnerPage, 'No tasks today');

    await pressButton(page, /^Good morning, waiting for review/i);
    await pressButton(page, 'Approve 4 cards');
    await expectCard(learnerPage, 'Turn on the water');
  },
);

test('the old phone is unlinked only when a new one claims its code', async ({
  page: oldPage,
  secondPage: newPage,
  caregiver,
}) => {
  const learner = await caregiver.createLearner();
  await linkPhone(oldPage, caregiver, learner.id);
  const code = await caregiver.createLinkCode(learner.id);
  await caregiver.scheduleRoutine(learner.id);
  await expectCard(oldPage, 'Turn on the water');

  await newPage.goto('/learner-phone');
  await enterLinkCode(newPage, code);

  await expectCard(newPage, 'Turn on the water');
  await expectHeading(oldPage, UNLINKED_HEADING);
});

test('a phone unlinked while offline still uploads its earlier checks', async ({
  page,
  secondPage: learnerPage,
  caregiver,
}) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await linkPhone(learnerPage, caregiver, learner.id);
  await openLearnerHome(page, caregiver, learner.id);
  await expectCard(learnerPage, 'Turn on the water');
  await learnerPage.context().setOffline(true);
  await completeCard(learnerPage, 'Turn on the water');

  await page.getByRole('tab', { name: 'Settings' }).click();
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Unlink phone');
  await expect(page.getByRole('button', { name: 'Unlink phone' })).toBeHidden();
  await learnerPage.context().setOffline(false);

  await expectHeading(learnerPage, UNLINKED_HEADING);
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByRole('button', { name: /^Good morning, 1 of 4 done/ })).toBeVisible();
});

test('an unlinked phone can be linked again', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await linkPhone(page, caregiver, learner.id);
  await caregiver.sendRequest('DELETE', `/learners/${learner.id}/device`);

  await pressButton(page, 'Go to Welcome');
  await pressButton(page, 'This is the learner phone');
  await enterLinkCode(page, await caregiver.createLinkCode(learner.id));

  await expectCard(page, 'Turn on the water');
});

test('a sign-in on the linked phone ends after 5 idle minutes', async ({ page, caregiver }) => {
  await page.clock.install();
  await linkPhone(page, caregiver, (await caregiver.createLearner()).id);
  await expectHeading(page, 'No tasks today');
  await openPinPad(page);
  await enterPin(page);
  await pressButton(page, 'Sign in to edit');
  await page.clock.fastForward('04:00');
  await submitCredentials(page, caregiver.email);
  await expect(page.getByRole('tab', { name: 'Routines' })).toBeVisible();

  await page.clock.fastForward('04:00');
  await expect(page.getByRole('tab', { name: 'Routines' })).toBeVisible();
  await page.clock.fastForward('01:00');

  await expectHeading(page, 'No tasks today');
  await openPinPad(page);
  await enterPin(page);
  await expect(page.getByRole('button', { name: 'Sign in to edit' })).toBeVisible();
});
