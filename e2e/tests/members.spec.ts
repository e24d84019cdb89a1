import { ApiClient } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';
import { expectHeading, linkPhone, openLearnerHome, pressButton, readAccessCode, signIn } from '../support/flows';
import { editCardText } from '../support/routineFlows';

test(
  'an invited account edits a routine and the owner sees the edit',
  { tag: '@acceptance' },
  async ({ page, secondPage: memberPage, caregiver, server }) => {
    const learner = await caregiver.createLearner();
    await caregiver.createRoutine(learner.id);
    await openLearnerHome(page, caregiver, learner.id);
    await pressButton(page, 'Members');
    await pressButton(page, 'Invite');
    const code = await readAccessCode(page);
    await pressButton(page, 'Close');

    await signIn(memberPage, await new ApiClient(server.url).signUp('Ms. Rivera'));
    await pressButton(memberPage, /Join by code/);
    await memberPage.getByLabel('Invite code').fill(code);
    await pressButton(memberPage, 'Join');
    await expect(page.getByText('Ms. Rivera')).toBeVisible();

    await memberPage.getByRole('tab', { name: 'Routines' }).click();
    await pressButton(memberPage, /^Good morning, 4 cards/);
    await editCardText(memberPage, 2, 'Splash your face');
    await pressButton(memberPage, 'Save');

    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Routines' }).click();
    await pressButton(page, /^Good morning, 4 cards/);
    await expect(page.getByRole('button', { name: 'Card 2, Splash your face' })).toBeVisible();
  },
);

test('a removed member loses access and the cached data at once', async ({
  page,
  secondPage: memberPage,
  caregiver,
}) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  const readMemberStorage = () => memberPage.evaluate(() => JSON.stringify(localStorage));
  await openLearnerHome(memberPage, await caregiver.addCoCaregiver(learner.id), learner.id);
  await expect.poll(readMemberStorage).toContain('Good morning');
  await openLearnerHome(page, caregiver, learner.id);
  await pressButton(page, 'Members');

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Remove Ms. Rivera');

  await expectHeading(page, 'Just you so far');
  await expectHeading(memberPage, 'You no longer have access');
  await expect.poll(readMemberStorage).not.toMatch(/Good morning|Bean/);
});

test('a member who leaves unlinks the phone that they linked', async ({ page, secondPage: learnerPage, caregiver }) => {
  const learner = await caregiver.createLearner();
  const coCaregiver = await caregiver.addCoCaregiver(learner.id);
  await linkPhone(learnerPage, coCaregiver, learner.id);
  await openLearnerHome(page, coCaregiver, learner.id);
  await pressButton(page, 'Members');

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Leave Bean’s team');

  await expect(page).toHaveURL('/learners');
  await expect(page.getByText('Bean')).toHaveCount(0);
  await expectHeading(learnerPage, 'This phone is no longer linked');
});
