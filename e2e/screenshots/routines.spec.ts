import type { Page, Route } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openLearnerHome, pressButton } from '../support/flows';
import {
  approveAndStart,
  choosePhoto,
  editCardText,
  fillNewRoutine,
  getCardButtons,
  openNewRoutine,
  openRoutineEditor,
  ROTATED_PHOTO_PATH,
} from '../support/routineFlows';
import { openSeededLearner } from '../support/seed';
import { SERVER_ERROR_RESPONSE } from '../support/serverError';

const LONGEST_ROUTINE = {
  title: 'Getting everything ready for swimming 🏊🏊',
  cards: Array<[string, string]>(20).fill(['Wash your whole face with soap', 'wash-face']),
  reward: { text: 'Half an hour of football with Grandmamma', symbol_id: 'soccer-ball' },
};

/** Leaves matching requests unanswered, and resolves to the first one. */
function holdRequests(page: Page, url: string): Promise<Route> {
  return new Promise((resolve) => page.route(url, resolve));
}

test('new routine', async ({ page, context, caregiver }) => {
  await openNewRoutine(page, caregiver);
  await captureScreen(page, 'new-routine/empty');
  await pressButton(page, 'Make steps');
  await captureScreen(page, 'new-routine/invalid');
  await fillNewRoutine(page, LONGEST_ROUTINE.title, 'Walk to 12 Oak Road, then call 555-123-4567');
  await page.getByLabel('Reward', { exact: true }).fill(LONGEST_ROUTINE.reward.text);
  await captureScreen(page, 'new-routine/longest', ['small', 'large-text']);
  await pressButton(page, 'Make steps');
  await captureScreen(page, 'new-routine/privacy-warning', ['small']);
  await pressButton(page, 'Edit the text');
  await page.getByLabel('Reward', { exact: true }).fill('Play ball outside');
  await fillNewRoutine(page, 'Good morning', 'qwrtp zxcvb');
  await pressButton(page, 'Make steps');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'new-routine/error', ['small']);
  await fillNewRoutine(page, 'Good morning', 'Wash face and get dressed in the morning');
  await context.setOffline(true);
  await pressButton(page, 'Make steps');
  await captureScreen(page, 'new-routine/offline');
  await context.setOffline(false);
  await page.reload();
  await page.getByLabel('What needs doing?').focus();
  await captureScreen(page, 'new-routine/full', ['tablet']);
  const generation = holdRequests(page, '**/steps');
  await pressButton(page, 'Make steps');
  await captureScreen(page, 'new-routine/loading');
  await (await generation).continue();
  await getCardButtons(page).first().waitFor();
  await captureScreen(page, 'editor/review', ['tablet']);
});

test('editor without cards', async ({ page, caregiver }) => {
  await openNewRoutine(page, caregiver);
  await fillNewRoutine(page, 'After school', '');
  const request = holdRequests(page, '**/routines/*');
  await pressButton(page, 'Add cards myself');
  await request;
  await captureScreen(page, 'editor/loading');
  await page.route('**/routines/*', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'editor/error');
  await page.unrouteAll();
  await page.reload();
  await page.getByText('No cards yet').waitFor();
  await captureScreen(page, 'editor/empty');
  await pressButton(page, 'Add card');
  await captureScreen(page, 'editor/new-card');
});

test('editor sheets', async ({ page, context, caregiver }) => {
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine((await caregiver.createLearner()).id));
  await captureScreen(page, 'editor/approved');
  await pressButton(page, 'Suggest a step');
  await captureScreen(page, 'editor/suggest');
  await pressButton(page, 'Suggest a step');
  await expect(getCardButtons(page)).toHaveCount(5);
  await getCardButtons(page).nth(1).click();
  await page.getByLabel('What to do').fill('Wash and rinse your face');
  await captureScreen(page, 'editor/card', ['small', 'large-text']);
  await pressButton(page, 'Done');
  await captureScreen(page, 'editor/pending', ['small']);
  await pressButton(page, 'Title, Good morning');
  await captureScreen(page, 'editor/details');
  await pressButton(page, 'Done');
  await context.setOffline(true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor/offline');
});

test('picture picker', async ({ page, caregiver }) => {
  // A theme change during the grid's incremental rendering can be missed, so each state opens in the first theme captured.
  const setDarkTheme = () => page.emulateMedia({ colorScheme: 'dark' });
  await openNewRoutine(page, caregiver);
  await pressButton(page, 'Tidy up');
  await setDarkTheme();
  await pressButton(page, 'Choose reward picture');
  await captureScreen(page, 'picture-picker/suggestions', ['small', 'tablet']);
  await setDarkTheme();
  await page.getByLabel('Search pictures').click();
  await page.getByLabel('Search pictures').fill('teeth');
  await captureScreen(page, 'picture-picker/search');
  await page.getByLabel('Search pictures').fill('zzyzx');
  await page.getByText('No pictures found').waitFor();
  await captureScreen(page, 'picture-picker/empty');
  const upload = holdRequests(page, '**/images');
  await choosePhoto(page, 'frontend/assets/brand/icon.png');
  await upload;
  await captureScreen(page, 'picture-picker/uploading');
  await (await upload).abort();
  await captureScreen(page, 'picture-picker/upload-error', ['small']);
});

test('photo card', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner();
  await openRoutineEditor(page, caregiver, await caregiver.createRoutine(learner.id, { isApproved: false }));
  await getCardButtons(page).first().click();
  await pressButton(page, 'Choose picture');
  await captureScreen(page, 'picture-picker/over-card-sheet', ['large-text']);
  await choosePhoto(page, ROTATED_PHOTO_PATH);
  await expect(page.getByLabel('Search pictures')).toBeHidden();
  await captureScreen(page, 'editor/photo-card');
  await pressButton(page, 'Done');
  await approveAndStart(page);
  await page.waitForURL('/learner-mode');
  await captureScreen(page, 'learner-mode/photo-card', ['small', 'tablet']);
});

test('concurrent edits', async ({ page, caregiver }) => {
  const routine = await caregiver.createRoutine((await caregiver.createLearner()).id);
  await openRoutineEditor(page, caregiver, routine);
  await editCardText(page, 2, 'Wash your face gently');
  const remoteTexts = ['Turn on the cold tap', 'Wash with soap'];
  const cards = routine.cards.map((card, index) => ({ ...card, text: remoteTexts[index] ?? card.text }));
  await caregiver.sendRequest('PUT', `/routines/${routine.id}`, {
    ...routine,
    cards,
    expected_version: routine.version,
  });
  await pressButton(page, 'Compare');
  await captureScreen(page, 'editor/conflict');
  await pressButton(page, /Keep mine/);
  await captureScreen(page, 'editor/merged', ['small', 'large-text']);
});

test('longest text', async ({ page, caregiver }) => {
  const learner = await caregiver.createLearner({ nickname: 'Wilhelmina Marmalade' });
  await openRoutineEditor(
    page,
    caregiver,
    await caregiver.createRoutine(learner.id, { ...LONGEST_ROUTINE, isApproved: false }),
  );
  await captureScreen(page, 'editor/longest', ['small', 'large-text']);
  await pressButton(page, 'Back');
  await captureScreen(page, 'routines/longest', ['small', 'large-text']);
});

test('routines tab', async ({ page, context, server }) => {
  await openSeededLearner(page, server);
  await page.getByRole('tab', { name: 'Routines' }).click();
  await page.getByRole('heading', { name: 'Approved' }).waitFor();
  await captureScreen(page, 'routines/full', ['tablet']);
  await pressButton(page, 'Options for Bedtime');
  await captureScreen(page, 'routines/menu', ['large-text']);
  await context.setOffline(true);
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Archive');
  await expect(page.getByRole('alert')).toBeVisible();
  await pressButton(page, 'Close');
  await captureScreen(page, 'routines/offline');
});

test('routines tab without routines', async ({ page, caregiver }) => {
  await openLearnerHome(page, caregiver, (await caregiver.createLearner()).id);
  const request = holdRequests(page, '**/routines?learner_id=*');
  await page.getByRole('tab', { name: 'Routines' }).click();
  await captureScreen(page, 'routines/loading');
  await (await request).fulfill(SERVER_ERROR_RESPONSE);
  await captureScreen(page, 'routines/error');
  await page.unrouteAll();
  await page.reload();
  await page.getByText('No routines yet').waitFor();
  await captureScreen(page, 'routines/empty', ['small']);
});
