import { PASSWORD } from '../support/ApiClient';
import { captureScreen } from '../support/captureScreen';
import { readEmailedCode, verifyEmail } from '../support/emails';
import { expect, test } from '../support/fixtures';
import { fillField, pressButton, requestMagicLink, signIn } from '../support/flows';

test('welcome and sign-up', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await captureScreen(page, 'auth/welcome', ['small', 'large-text', 'tablet', 'tablet-portrait']);

  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth/sign-up', ['tablet']);

  await fillField(page, 'Email', 'sam@example');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth/sign-up-invalid', ['small', 'large-text']);
});

test('sign-in and an expired session', async ({ page, caregiver }) => {
  await signIn(page, caregiver);
  await caregiver.sendRequest('POST', '/account/password', {
    current_password: PASSWORD,
    new_password: 'another-long-one',
  });
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScreen(page, 'auth/welcome-expired', ['small']);

  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth/sign-in', ['small', 'large-text', 'tablet']);

  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-error');

  await page.context().setOffline(true);
  await pressButton(page, 'Show password');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth/sign-in-offline');
});

test('magic link and password reset', async ({ page, caregiver, server }) => {
  await verifyEmail(server, caregiver);
  await page.route('**/auth/magic-link/redeem', () => undefined);
  await page.goto('/magic-link?token=unknown');
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await captureScreen(page, 'auth/magic-link-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText('This link has expired')).toBeVisible();
  await captureScreen(page, 'auth/magic-link-expired');

  await pressButton(page, 'Get a new link');
  await captureScreen(page, 'auth/magic-link-request');

  await page.goto('/forgot-password');
  await requestMagicLink(page, caregiver.email);
  await captureScreen(page, 'auth/email-code', ['small', 'large-text']);

  const replacedCode = await readEmailedCode(server, caregiver.email);
  await pressButton(page, 'Send a new email');
  await expect(page.getByText('We sent a new email')).toBeVisible();
  await fillField(page, '6-digit code', replacedCode);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'auth/email-code-expired');

  await fillField(page, '6-digit code', await readEmailedCode(server, caregiver.email));
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'New password' })).toBeVisible();
  await captureScreen(page, 'auth/new-password');
});

test('security review', async ({ page, caregiver, server }) => {
  const learner = await caregiver.createLearner();
  await caregiver.createLearner({ nickname: 'Comet', avatar: 'rocket' });
  await (await caregiver.addCoCaregiver(learner.id, 'Grandpa Joe')).linkDevice(learner.id);
  await page.goto('/email-sign-in');
  await requestMagicLink(page, caregiver.email);
  await fillField(page, '6-digit code', await readEmailedCode(server, caregiver.email));
  await pressButton(page, 'Continue');
  await page.waitForURL('/security-review');
  await captureScreen(page, 'auth/review-password', ['small']);

  await fillField(page, 'New password', 'another-long-one');
  await pressButton(page, 'Save password');
  await expect(page.getByText('Grandpa Joe')).toBeVisible();
  await captureScreen(page, 'auth/review-access', ['small', 'large-text', 'tablet']);
});
