import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  enterPin,
  expectHeading,
  linkPhone,
  openLearnerHome,
  openPinPad,
  pressButton,
  readAccessCode,
} from '../support/flows';

const LONGEST_NICKNAME = 'Wolfgang Maximiliano';

test('showing a link code', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ nickname: LONGEST_NICKNAME, hasPin: false });
  await page.clock.install();
  await openLearnerHome(page, caregiver, learner.id);
  await page.goto(`/learner/${learner.id}/link-phone`);
  await expectHeading(page, 'First, set a secret code');
  await captureScreen(page, 'link-phone/no-pin', ['small']);

  await page.route('**/links', () => undefined, { times: 1 });
  await pressButton(page, 'Set a secret code');
  await enterPin(page);
  await enterPin(page);
  await expect(page.getByRole('progressbar', { name: 'Getting a code' })).toBeVisible();
  await captureScreen(page, 'link-phone/loading');

  await page.reload();
  await readAccessCode(page);
  await captureScreen(page, 'link-phone/code', ['small', 'large-text', 'tablet']);

  await page.clock.fastForward('10:01');
  await expectHeading(page, 'Code expired');
  await captureScreen(page, 'link-phone/expired');

  await page.context().setOffline(true);
  await pressButton(page, 'Get a new code');
  await expectHeading(page, 'No connection');
  await captureScreen(page, 'link-phone/offline');
});

test('managing a linked phone', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ nickname: LONGEST_NICKNAME });
  await openLearnerHome(page, caregiver, learner.id);
  await page.goto(`/learner/${learner.id}/link-phone`);
  await caregiver.sendRequest('POST', '/links/claim', { code: await readAccessCode(page), device_id: 'device-1' });
  await expectHeading(page, 'Linked');
  await captureScreen(page, 'link-phone/linked', ['small', 'large-text']);

  await pressButton(page, 'Link a different phone');
  await readAccessCode(page);
  await captureScreen(page, 'link-phone/replacing', ['small']);

  await page.reload();
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Unlink phone');
  await expectHeading(page, 'Phone unlinked');
  await captureScreen(page, 'link-phone/unlinked');
});

test('entering a link code', async ({ page }) => {
  await page.goto('/learner-phone');
  await expectHeading(page, 'Learner phone');
  await captureScreen(page, 'claim-link/empty', ['tablet']);

  await page.getByLabel('Link code').fill('WMWM-MWMW');
  await pressButton(page, 'Link this phone');
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'claim-link/expired', ['small', 'large-text']);

  await page.context().setOffline(true);
  await pressButton(page, 'Link this phone');
  await expect(page.getByText('Can’t reach Pictostep')).toBeVisible();
  await captureScreen(page, 'claim-link/offline');
});

test('the read-only home of a linked phone', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ nickname: LONGEST_NICKNAME });
  await linkPhone(page, caregiver, learner.id);
  await openPinPad(page);
  await enterPin(page);
  await expectHeading(page, 'Nothing planned for today');
  await captureScreen(page, 'linked-home/empty');

  await caregiver.checkCards(await caregiver.scheduleRoutine(learner.id, {}, { start_time: '07:00' }), 2);
  await caregiver.scheduleRoutine(learner.id, { title: 'Getting ready for the swimming lessons!!' });
  await expect(page.getByText('0/4')).toBeVisible();
  await captureScreen(page, 'linked-home/full', ['small', 'large-text', 'tablet']);

  await pressButton(page, 'Sign in to edit');
  await captureScreen(page, 'linked-home/sign-in', ['small', 'large-text']);

  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'linked-home/offline');
});
