import { captureScreen } from '../support/captureScreen';
import { verifyEmail } from '../support/emails';
import { expect, test } from '../support/fixtures';
import { fillField, pressButton, signIn } from '../support/flows';
import { SERVER_ERROR_RESPONSE } from '../support/serverError';

test('a new account’s learner list', async ({ page, caregiver, server }) => {
  await page.route(`${server.url}/learners`, () => undefined);
  await signIn(page, caregiver);
  await captureScreen(page, 'learners/loading');

  await page.route(`${server.url}/learners`, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await page.reload();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'learners/error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Try again');
  await expect(page.getByText('Who are the cards for?')).toBeVisible();
  await captureScreen(page, 'learners/empty', ['small']);

  await pressButton(page, /^Confirm your email/);
  await captureScreen(page, 'learners/confirm-email');

  await pressButton(page, 'Close');
  await pressButton(page, 'Add a learner');
  await captureScreen(page, 'learners/add', ['small', 'large-text', 'tablet']);

  await fillField(page, 'Nickname', 'Bean');
  await page.context().setOffline(true);
  await pressButton(page, 'Add learner');
  await captureScreen(page, 'learners/add-offline');
});

test('a full learner list', async ({ page, caregiver, server }) => {
  await verifyEmail(server, caregiver);
  const bean = await caregiver.createLearner();
  const comet = await caregiver.createLearner({ nickname: 'Comet', avatar: 'rocket' });
  await caregiver.createLearner({ nickname: 'Pip', avatar: 'turtle' });
  await caregiver.checkCards(await caregiver.scheduleRoutine(bean.id), 2);
  await caregiver.checkCards(await caregiver.scheduleRoutine(comet.id));
  await signIn(page, caregiver);
  await expect(page.getByText('All done today')).toBeVisible();
  await captureScreen(page, 'learners/full', ['tablet']);

  await caregiver.sendRequest('PATCH', `/learners/${bean.id}`, { nickname: 'Little Captain Comet' });
  await expect(page.getByText('Little Captain Comet')).toBeVisible();
  await captureScreen(page, 'learners/long-text', ['small', 'large-text']);

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'learners/offline');
});

test('recovery from a render error', async ({ page, caregiver, server }) => {
  await page.route(`${server.url}/learners`, (route) => route.fulfill({ json: [{ id: 'malformed-learner' }] }));
  await signIn(page, caregiver);
  await page.getByRole('button', { name: 'Open again' }).waitFor();
  await captureScreen(page, 'recovery/render-error', ['small']);
});
