import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getCardButtons, openRoutineEditor } from '../support/routineFlows';

const TAP_INTERVAL_SECONDS = 0.25;

test.use({ hasTouch: true });

/** Explicit timestamps keep the taps 250 ms apart, however long `waitForFirstResult` takes. */
async function doubleTapControl(control: Locator, waitForFirstResult: () => Promise<void>) {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const session = await control.page().context().newCDPSession(control.page());
  async function dispatchTap(timestamp: number) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
  const firstTimestamp = Date.now() / 1000;
  await dispatchTap(firstTimestamp);
  await waitForFirstResult();
  await dispatchTap(firstTimestamp + TAP_INTERVAL_SECONDS);
}

test('a double tap on a card sheet’s Done does not approve the routine behind it', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id, { isApproved: false }));
  await getCardButtons(page).first().click();
  const doneButton = page.getByRole('button', { name: 'Done' });

  await doubleTapControl(doneButton, () => expect(doneButton).toBeHidden());

  await expect(page.getByRole('button', { name: 'Approve 4 cards' })).toBeEnabled();
});
