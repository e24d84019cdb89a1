import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { verifyEmail } from '../support/emails';
import { expect, test } from '../support/fixtures';
import { fillField, openLearnerHome, pressButton, signIn } from '../support/flows';

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

async function captureSheet(page: Page, rowName: string | RegExp, name: string) {
  await pressButton(page, rowName);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await captureScreen(page, name, ['small', 'large-text']);
  await pressButton(page, 'Close');
}

test('learner settings', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ timeZone: 'America/Los_Angeles' });
  await caregiver.linkDevice(learner.id);
  await openLearnerHome(page, caregiver, learner.id);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings/top', ['small', 'large-text', 'tablet']);

  await pressButton(page, 'Slower');
  await scrollToHeading(page, 'Voice');
  await captureScreen(page, 'settings/voice', ['small', 'large-text']);

  await scrollToHeading(page, 'Privacy and help');
  await captureScreen(page, 'settings/bottom');

  await page.addInitScript(() => (window.pictostepHasVoice = false));
  await page.reload();
  await expect(page.getByText('This phone has no English voice')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Read cards aloud' }).click();
  await captureScreen(page, 'settings/offline');

  await scrollToHeading(page, 'Voice');
  await captureScreen(page, 'settings/no-voice');
});

test('learner settings sheets', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ timeZone: 'America/Los_Angeles' });
  await openLearnerHome(page, caregiver, learner.id);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureSheet(page, 'Nickname and picture', 'settings/profile');
  await captureSheet(page, /^Keep the app on screen/, 'settings/screen-pinning');
  await captureSheet(page, /^Time zone/, 'settings/time-zone');

  await pressButton(page, /^Time zone/);
  await fillField(page, 'City or country', 'Atlantis');
  await captureScreen(page, 'settings/time-zone-no-match');
});

test('privacy and help', async ({ page, caregiver }) => {
  await signIn(page, caregiver);
  await pressButton(page, 'Account');
  await page.route('**/server-info', (route) => route.abort(), { times: 1 });
  await captureSheet(page, 'Contact', 'settings/contact-offline');
  await captureSheet(page, 'Data and privacy', 'settings/privacy-summary');
  await captureSheet(page, 'Privacy policy', 'settings/privacy-policy');
  await captureSheet(page, 'Contact', 'settings/contact');
  await captureSheet(page, 'Picture credits', 'settings/credits');
});

test('account', async ({ page, caregiver, server }) => {
  await caregiver.createLearner();
  await caregiver.createLearner({ nickname: 'Comet', avatar: 'rocket' });
  await signIn(page, caregiver);
  await pressButton(page, 'Account');
  await captureScreen(page, 'account/unverified', ['tablet']);
  await captureSheet(page, 'Change name', 'account/name');
  await captureSheet(page, 'Change password', 'account/password');
  await captureSheet(page, 'Delete account', 'account/delete');

  await verifyEmail(server, caregiver);
  await caregiver.sendRequest('PATCH', '/account', { display_name: 'Mrs. Wilhelmina Featherstonehaugh-Okafor' });
  await page.reload();
  await expect(page.getByText('Email confirmed')).toBeVisible();
  await captureScreen(page, 'account/long-text', ['small', 'large-text']);

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await captureScreen(page, 'account/offline');
});
