import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { PASSWORD, PIN, type ApiClient } from './ApiClient';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function submitCredentials(page: Page, email: string, password = PASSWORD): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Creates an account and the learner "Bean" through the UI. Ends on the learner list. */
export async function signUpWithLearner(page: Page): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Sam');
  await fillField(page, 'Email', `${randomUUID()}@example.test`);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Add a learner');
  await fillField(page, 'Nickname', 'Bean');
  await pressButton(page, 'Add learner');
}

/** Ends on the learner list. */
export async function signIn(page: Page, { email }: Pick<ApiClient, 'email'>, password = PASSWORD): Promise<void> {
  await page.goto('/sign-in');
  await submitCredentials(page, email, password);
  await page.waitForURL('/learners');
}

/** Signs in and ends on the learner's Today tab. */
export async function openLearnerHome(page: Page, caregiver: ApiClient, learnerId: string): Promise<void> {
  await signIn(page, caregiver);
  await page.waitForFunction(() => localStorage.getItem('pictostep.session')?.includes('email'));
  await page.goto(`/learner/${learnerId}/today`);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

export async function openLearnerMode(page: Page, caregiver: ApiClient, learnerId: string): Promise<void> {
  await openLearnerHome(page, caregiver, learnerId);
  await pressButton(page, 'Start learner mode');
  await page.waitForURL('/learner-mode');
}

export async function expectHeading(page: Page, text: string): Promise<void> {
  await expect(page.getByRole('heading', { name: text, exact: true })).toBeVisible();
}

export async function expectCard(page: Page, text: string): Promise<void> {
  await expectHeading(page, text);
}

/** Repeats the press while Learner mode's double-tap guard ignores it. */
async function pressUntilHidden(page: Page, buttonName: string, headingText: string): Promise<void> {
  const heading = page.getByRole('heading', { name: headingText, exact: true });
  await expect(heading).toBeVisible();
  await expect(async () => {
    if (await heading.isVisible()) await pressButton(page, buttonName);
    await expect(heading).toBeHidden({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 15_000 });
}

export async function completeCard(page: Page, text: string): Promise<void> {
  await pressUntilHidden(page, 'Done', text);
}

/** Holds the lock until the PIN pad opens. */
export async function openPinPad(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Caregiver lock' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Forgot the code? Sign in' })).toBeVisible();
  await page.mouse.up();
}

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  for (const digit of pin) await pressButton(page, digit);
}

/** Enters a pairing code on a signed-out phone and ends in Learner mode. */
export async function enterLinkCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Link code', { exact: true }).fill(code);
  await pressButton(page, 'Link this phone');
  await page.waitForURL('/learner-mode');
}

/** Links a signed-out phone with a code that `caregiver` issues through the API. Ends in Learner mode. */
export async function linkPhone(page: Page, caregiver: ApiClient, learnerId: string): Promise<void> {
  await page.goto('/learner-phone');
  await enterLinkCode(page, await caregiver.createLinkCode(learnerId));
}

export async function dismissReward(page: Page): Promise<void> {
  await pressUntilHidden(page, 'Next', 'All done!');
}

/** Returns the invite code or pairing code on the screen. */
export async function readAccessCode(page: Page): Promise<string> {
  return (await page.getByRole('img', { name: /^(Invite|Link) code:/ }).textContent())!;
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).last().fill(text);
}

/** Submits the open magic link form, and waits until the email is sent. */
export async function requestMagicLink(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send link');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
}
