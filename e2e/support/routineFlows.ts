import { expect, type Locator, type Page } from '@playwright/test';

import type { ApiClient } from './ApiClient';
import { openLearnerHome, pressButton } from './flows';
import type { Routine } from '../../frontend/services/api/generated';

/** 1600 by 1200 pixels, red on the left and blue on the right, with EXIF orientation 6 and GPS coordinates. */
export const ROTATED_PHOTO_PATH = 'e2e/support/rotated-photo.jpg';

export function getCardButtons(page: Page): Locator {
  return page.getByRole('button', { name: /^Card \d+, / });
}

export async function openNewRoutine(page: Page, caregiver: ApiClient): Promise<void> {
  await openLearnerHome(page, caregiver, (await caregiver.createLearner()).id);
  await pressButton(page, 'New routine');
}

export async function fillNewRoutine(page: Page, title: string, situation: string): Promise<void> {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('What needs doing?').fill(situation);
}

export async function openRoutineEditor(page: Page, caregiver: ApiClient, routine: Routine): Promise<void> {
  await openLearnerHome(page, caregiver, routine.learner_id);
  await page.getByRole('tab', { name: 'Routines' }).click();
  await page.getByRole('button', { name: `${routine.title}, ${routine.cards.length} card` }).click();
  await expect(getCardButtons(page)).toHaveCount(routine.cards.length);
}

export async function editCardText(page: Page, position: number, text: string): Promise<void> {
  await getCardButtons(page)
    .nth(position - 1)
    .click();
  await page.getByLabel('What to do').fill(text);
  await pressButton(page, 'Done');
}

/** Starts in the picture picker. */
export async function choosePhoto(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(filePath);
}

/** Approves the open draft, schedules it for today and ends in Learner mode. */
export async function approveAndStart(page: Page): Promise<void> {
  await pressButton(page, /^Approve \d+ cards?$/);
  await pressButton(page, 'Schedule for today');
  await pressButton(page, 'Start learner mode');
}
