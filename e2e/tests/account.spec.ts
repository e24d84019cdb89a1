import type { Page } from '@playwright/test';

import { readEmailedCode } from '../support/emails';
import { expect, test } from '../support/fixtures';
import {
  expectCard,
  expectHeading,
  fillField,
  linkPhone,
  openLearnerHome,
  pressButton,
  signIn,
} from '../support/flows';

function readStorage(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join('\n').replaceAll('\\', ''));
}

test('signing out clears the phone’s storage', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  const syncRequest = page.waitForRequest('**/sync?*', { timeout: 60_000 });
  await openLearnerHome(page, caregiver, learner.id);
  const token = (await syncRequest).headers().authorization.replace('Bearer ', '');
  const storedValues = [token, caregiver.email, learner.id, 'Bean', 'Wash your face', 'sha256$'];
  async function findStoredValues() {
    const storage = await readStorage(page);
    return storedValues.filter((value) => storage.includes(value));
  }
  await expect.poll(findStoredValues).toEqual(storedValues);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Your account/);
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Sign out');

  await page.waitForURL('/welcome');
  await expect.poll(findStoredValues).toEqual([]);
});

test('deleting the account unlinks its learner’s phone', async ({ page, secondPage, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await linkPhone(secondPage, caregiver, learner.id);
  await expectCard(secondPage, 'Turn on the water');
  await signIn(page, caregiver);

  await pressButton(page, 'Account');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete my account');

  await expectHeading(secondPage, 'This phone is no longer linked');
  await expect(page).toHaveURL('/welcome');
  await expect(page.getByText('You were signed out')).toBeHidden();
});

test('deleting a learner returns to the list without them', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openLearnerHome(page, caregiver, learner.id);
  await page.getByRole('tab', { name: 'Settings' }).click();

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Delete Bean');

  await expectHeading(page, 'Who are the cards for?');
});

test('the code from the sign-up email confirms the address', async ({ page, caregiver, server }) => {
  await signIn(page, caregiver);

  await pressButton(page, /^Confirm your email/);
  await fillField(page, '6-digit code', await readEmailedCode(server, caregiver.email));
  await pressButton(page, 'Confirm');

  await expect(page.getByText('Your email is confirmed.')).toBeVisible();
});

test('the learner list shows another phone’s checks live', async ({ page, caregiver }) => {
  const entry = await caregiver.scheduleRoutine((await caregiver.createLearner()).id);
  await signIn(page, caregiver);
  await expect(page.getByText('0/4')).toBeVisible();

  await caregiver.checkCards(entry, 2);

  await expect(page.getByRole('button', { name: 'Bean, Now: Dry your face, 2 of 4 cards done' })).toBeVisible();
});
