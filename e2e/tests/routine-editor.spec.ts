import type { Locator, Page } from '@playwright/test';

import type { Routine } from '../../frontend/services/api/generated';
import { expect, test } from '../support/fixtures';
import { completeCard, expectCard, pressButton } from '../support/flows';
import {
  approveAndStart,
  choosePhoto,
  editCardText,
  getCardButtons,
  openRoutineEditor,
  ROTATED_PHOTO_PATH,
} from '../support/routineFlows';

async function dragCard(page: Page, fromPosition: number, toPosition: number) {
  const handles = page.getByTestId('drag-handle');
  const target = (await handles.nth(toPosition - 1).boundingBox())!;
  await handles.nth(fromPosition - 1).hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
}

async function saveRoutine(page: Page) {
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
}

function inspectPhoto(photo: Locator) {
  return photo.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const [red, , blue] = context.getImageData(width - 1, 0, 1, 1).data;
    return { width, height, topRightColor: red > blue ? 'red' : 'blue' };
  });
}

test(
  'a card dragged from position 3 to 1 comes first in Learner mode',
  { tag: '@acceptance' },
  async ({ page, caregiver }) => {
    const learner = await caregiver.createLearner();
    await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id, { isApproved: false }));

    await dragCard(page, 3, 1);
    await saveRoutine(page);
    await approveAndStart(page);

    await completeCard(page, 'Dry your face');
    await completeCard(page, 'Turn on the water');
    await completeCard(page, 'Wash your face');
    await expectCard(page, 'Put on your shirt');
  },
);

test('a tap on a drag handle does not disturb the next drag', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id));

  await page.getByTestId('drag-handle').nth(3).click();
  await editCardText(page, 4, 'Get dressed');
  await dragCard(page, 1, 2);

  await expect(getCardButtons(page)).toHaveText([
    'Wash your face',
    'Turn on the water',
    'Dry your face',
    'Get dressed',
  ]);
});

test('a card can be dragged at the end of a scrolled 20-card list', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  const cards = Array.from({ length: 20 }, (_, index): [string, string] => [`Step ${index + 1}`, 'star']);
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id, { cards }));
  await page.getByRole('button', { name: 'Play ball outside', exact: true }).hover();

  await dragCard(page, 20, 18);

  await expect(getCardButtons(page).nth(17)).toHaveText('Step 20');
});

test('leaving unsaved edits asks first', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id));
  await editCardText(page, 1, 'Run the tap');

  page.once('dialog', (dialog) => dialog.dismiss());
  await pressButton(page, 'Back');
  await expect(getCardButtons(page).first()).toHaveText('Run the tap');

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Back');
  await pressButton(page, /^Good morning, /);
  await expect(getCardButtons(page).first()).toHaveText('Turn on the water');
});

test('a suggested step is pending until it is approved', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id));

  await pressButton(page, 'Suggest a step');
  await page.getByRole('dialog').getByRole('button', { name: 'Suggest a step' }).click();
  await expect(page.getByRole('button', { name: /^Card 5, .+, Pending$/ })).toBeVisible();
  await pressButton(page, 'Approve 1 card');

  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
});

test.describe('two caregivers editing at once keep both edits', () => {
  const MERGED_TEXTS = ['Put on your jumper', 'Turn on the water', 'Wash with soap', 'Dry your face'];
  let routine: Routine;

  async function saveMergedRoutine(page: Page) {
    await expect(page.getByText('1 card changed, new order.')).toBeVisible();
    await pressButton(page, 'I’ve checked it');
    await saveRoutine(page);
  }

  test.beforeEach(async ({ page, secondPage, caregiver }) => {
    const learner = await caregiver.createLearner();
    routine = await caregiver.createRoutine(learner.id);
    await openRoutineEditor(page, caregiver, routine);
    await openRoutineEditor(secondPage, await caregiver.addCoCaregiver(learner.id), routine);
    await editCardText(page, 2, 'Wash with soap');
    await editCardText(secondPage, 4, 'Put on your jumper');
    await dragCard(secondPage, 4, 1);
    await expect(getCardButtons(secondPage).first()).toHaveText('Put on your jumper');
  });

  test('after a live update', async ({ page, secondPage }) => {
    await saveRoutine(secondPage);

    await saveMergedRoutine(page);

    await expect(getCardButtons(page)).toHaveText(MERGED_TEXTS);
    await expect(getCardButtons(secondPage)).toContainText(MERGED_TEXTS);
  });

  test('after a version conflict', async ({ page, secondPage }) => {
    // Serves the first version to this phone until it tries to save.
    let hasSentSave = false;
    await page.route(`**/routines/${routine.id}`, (route) => {
      hasSentSave ||= route.request().method() === 'PUT';
      return hasSentSave ? route.continue() : route.fulfill({ json: routine });
    });
    await saveRoutine(secondPage);

    await pressButton(page, 'Save');
    await saveMergedRoutine(page);

    await expect(getCardButtons(page)).toHaveText(MERGED_TEXTS);
    await expect(getCardButtons(secondPage)).toContainText(MERGED_TEXTS);
  });
});

test('a library photo reaches Learner mode resized and upright', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id, { isApproved: false }));

  await getCardButtons(page).first().click();
  await pressButton(page, 'Choose picture');
  await choosePhoto(page, ROTATED_PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Picture: your photo' })).toBeVisible();
  await pressButton(page, 'Done');
  await approveAndStart(page);

  await expectCard(page, 'Turn on the water');
  const photo = page.locator('img[src^="data:image/jpeg"]').last();
  expect(await inspectPhoto(photo)).toEqual({ width: 768, height: 1024, topRightColor: 'red' });
});
