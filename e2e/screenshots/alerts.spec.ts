import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openLearnerHome, pressButton } from '../support/flows';

test('the alert offer and a denied permission', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await caregiver.scheduleRoutine(learner.id);
  await caregiver.linkDevice(learner.id);
  await page.addInitScript(() => (window.pictostepPermissionAnswer = 'denied'));
  await openLearnerHome(page, caregiver, learner.id);
  await expect(page.getByText('Know when Bean is done')).toBeVisible();
  await captureScreen(page, 'alerts/offer');

  await pressButton(page, 'Turn on alerts');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Alerts are off').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'alerts/denied');
});
