import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openLearnerHome, pressButton, readAccessCode, signIn } from '../support/flows';
import { SERVER_ERROR_RESPONSE } from '../support/serverError';

test('the owner’s members and invite', async ({ page, caregiver, server }) => {
  const learner = await caregiver.createLearner();
  const membersUrl = `${server.url}/learners/${learner.id}/members`;
  await openLearnerHome(page, caregiver, learner.id);
  await page.route(membersUrl, () => undefined);
  await page.goto(`/learner/${learner.id}/members`);
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await captureScreen(page, 'members/loading');

  await page.route(membersUrl, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await page.reload();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'members/error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Try again');
  await expect(page.getByText('Just you so far')).toBeVisible();
  await captureScreen(page, 'members/only-owner', ['small']);

  await pressButton(page, 'Invite');
  await readAccessCode(page);
  await captureScreen(page, 'members/invite', ['small', 'large-text']);

  await pressButton(page, 'Close');
  await caregiver.addCoCaregiver(learner.id, 'Grandpa Joe');
  const teacher = await caregiver.addCoCaregiver(learner.id, 'Mrs. Wilhelmina Featherstonehaugh-Okafor');
  await teacher.linkDevice(learner.id);
  await expect(page.getByText('Linked the phone')).toBeVisible();
  await captureScreen(page, 'members/full', ['small', 'large-text', 'tablet']);

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'members/offline');

  await pressButton(page, 'Invite');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'members/invite-offline');
});

test('a co-caregiver’s members and join', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await signIn(page, await caregiver.addCoCaregiver(learner.id));
  await pressButton(page, 'Join by code');
  await captureScreen(page, 'join/empty', ['tablet']);

  await page.getByLabel('Invite code').fill('WMW-MWM');
  await pressButton(page, 'Join');
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'join/expired', ['small', 'large-text']);

  await page.goto(`/learner/${learner.id}/members`);
  await expect(page.getByText('Leave Bean’s team')).toBeVisible();
  await captureScreen(page, 'members/co-caregiver');
});
