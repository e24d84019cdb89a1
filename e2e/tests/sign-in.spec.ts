import type { Page } from '@playwright/test';

import { PASSWORD } from '../support/ApiClient';
import { readEmailedCode, readEmailedLink, verifyEmail } from '../support/emails';
import { expect, test } from '../support/fixtures';
import {
  expectHeading,
  fillField,
  pressButton,
  requestMagicLink,
  signIn,
  signUpWithLearner,
  submitCredentials,
} from '../support/flows';

const NEW_PASSWORD = 'a-brand-new-password';

/** Opens the emailed link, and returns the browser path for the deep link that its page forwards to. */
async function resolveDeepLink(page: Page, emailedLink: string) {
  const linkPage = await page.context().newPage();
  await linkPage.goto(emailedLink, { waitUntil: 'commit' });
  const button = linkPage.getByRole('link', { name: 'Open Pictostep' });
  await expect(button).toHaveAttribute('href', /token=/);
  const deepLink = await button.getAttribute('href');
  await linkPage.close();
  return deepLink!.replace('pictostep://', '/');
}

function expectLearnerList(page: Page) {
  return expectHeading(page, 'Learners');
}

test('a new user signs up and adds a learner with 0/0 progress', { tag: '@acceptance' }, async ({ page }) => {
  await signUpWithLearner(page);

  await expect(page.getByRole('button', { name: /^Bean/ })).toContainText('0/0');
});

test('wrong credentials show a message and keep the input', async ({ page, caregiver }) => {
  await page.goto('/sign-in');

  await submitCredentials(page, caregiver.email, 'not-the-password');

  await expect(page.getByRole('alert')).toContainText(/email or password/i);
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(caregiver.email);
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('not-the-password');
});

test('an unreachable server keeps the input for a retry', async ({ page, caregiver }) => {
  await page.goto('/sign-in');
  await fillField(page, 'Email', caregiver.email);
  await fillField(page, 'Password', PASSWORD);
  await page.context().setOffline(true);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Can’t reach Pictostep');

  await page.context().setOffline(false);
  await pressButton(page, 'Sign in');

  await expectLearnerList(page);
});

test.describe('with a verified address', () => {
  test.beforeEach(({ server, caregiver }) => verifyEmail(server, caregiver));

  test('the emailed link signs in once', async ({ page, secondPage, caregiver, server }) => {
    await page.goto('/sign-in');
    await pressButton(page, 'Email me a sign-in link');
    await requestMagicLink(page, caregiver.email);
    const deepLink = await resolveDeepLink(page, await readEmailedLink(server, caregiver.email));

    await page.goto(deepLink);
    await expectLearnerList(page);
    await secondPage.goto(deepLink);

    await expectHeading(secondPage, 'This link has expired');
  });

  test('the emailed code signs in', async ({ page, caregiver, server }) => {
    await page.goto('/email-sign-in');
    await requestMagicLink(page, ` ${caregiver.email.toUpperCase()} `);

    await fillField(page, '6-digit code', await readEmailedCode(server, caregiver.email));
    await pressButton(page, 'Continue');

    await expectLearnerList(page);
  });

  test('the link from "Forgot password" sets a new password', async ({ page, secondPage, caregiver, server }) => {
    await page.goto('/sign-in');
    await pressButton(page, 'Forgot password?');
    await requestMagicLink(page, caregiver.email);
    await page.goto(await resolveDeepLink(page, await readEmailedLink(server, caregiver.email)));

    await fillField(page, 'New password', NEW_PASSWORD);
    await pressButton(page, 'Save password');
    await expectLearnerList(page);

    await signIn(secondPage, caregiver, NEW_PASSWORD);
    await expectLearnerList(secondPage);
  });
});

test('the first magic link to an unverified address lets its owner remove others', async ({
  page,
  caregiver,
  server,
}) => {
  const learner = await caregiver.createLearner();
  await caregiver.addCoCaregiver(learner.id, 'Stranger');
  await caregiver.linkDevice(learner.id);
  await page.goto('/email-sign-in');
  await requestMagicLink(page, caregiver.email);
  await fillField(page, '6-digit code', await readEmailedCode(server, caregiver.email));
  await pressButton(page, 'Continue');
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  page.on('dialog', (dialog) => dialog.accept());

  await pressButton(page, 'Remove Stranger');
  await pressButton(page, 'Unlink phone');

  await expect(page.getByText('No other members and no linked phone.')).toBeVisible();
});
