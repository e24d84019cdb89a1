import { expect, test } from '../support/fixtures';
import {
  completeCard,
  enterPin,
  expectCard,
  expectHeading,
  openLearnerHome,
  pressButton,
  signUpWithLearner,
} from '../support/flows';
import { approveAndStart, fillNewRoutine, getCardButtons, openNewRoutine } from '../support/routineFlows';

test(
  'a situation becomes 3-10 pending cards, each with a picture and text',
  { tag: '@acceptance' },
  async ({ page, caregiver }) => {
    await openNewRoutine(page, caregiver);

    await fillNewRoutine(page, 'Good morning', 'wash face and get dressed in the morning');
    await pressButton(page, 'Make steps');

    await expectHeading(page, 'Review cards');
    await expect(page.getByText('Waiting for review')).toBeVisible();
    const cardCount = await getCardButtons(page).count();
    expect(cardCount).toBeGreaterThanOrEqual(3);
    expect(cardCount).toBeLessThanOrEqual(10);
    const picture = page.getByTestId(/^symbol-(?!star$)/);
    await expect(getCardButtons(page).filter({ has: picture, hasText: /\w/ })).toHaveCount(cardCount);
    await expect(page.getByRole('button', { name: `Approve ${cardCount} cards` })).toBeVisible();
  },
);

test(
  'a 10-digit number blocks sending until it is edited or confirmed',
  { tag: '@acceptance' },
  async ({ page, caregiver }) => {
    const sentBodies: string[] = [];
    page.on('request', (request) => sentBodies.push(request.postData() ?? ''));
    await openNewRoutine(page, caregiver);
    await fillNewRoutine(page, 'Teeth', 'Brush teeth then call 5551234567');

    await pressButton(page, 'Make steps');
    await expect(page.getByText('Looks like a phone number')).toBeVisible();
    await pressButton(page, 'Edit the text');
    await pressButton(page, 'Make steps');
    await expect(page.getByText('Looks like a phone number')).toBeVisible();
    expect(sentBodies.join()).not.toContain('5551234567');

    await pressButton(page, 'Send anyway');
    await expectHeading(page, 'Review cards');
    expect(sentBodies.join()).toContain('5551234567');
  },
);

for (const example of ['Brush teeth', 'Bedtime', 'Ready for school', 'Tidy up']) {
  test(`the "${example}" example reaches Learner mode in 6 taps from Today`, async ({ page, caregiver }) => {
    await openLearnerHome(page, caregiver, (await caregiver.createLearner()).id);

    await pressButton(page, 'New routine');
    await pressButton(page, example);
    await pressButton(page, 'Make steps');
    const firstCardText = await getCardButtons(page).first().innerText();
    await pressButton(page, /^Approve \d+ cards$/);
    await pressButton(page, 'Schedule for today');
    await pressButton(page, 'Start learner mode');

    await expectCard(page, firstCardText);
  });
}

test('a routine typed offline survives a restart and is sent after reconnecting', async ({
  page,
  context,
  caregiver,
}) => {
  await openNewRoutine(page, caregiver);
  await context.setOffline(true);
  await fillNewRoutine(page, 'Hands', 'wash hands');
  await pressButton(page, 'Make steps');
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await context.setOffline(false);
  await page.reload();
  await pressButton(page, 'Make steps');

  await expect(page.getByRole('button', { name: 'Title, Hands' })).toBeVisible();
});

test('a card added by hand gets a picture for its words', async ({ page, caregiver }) => {
  await openNewRoutine(page, caregiver);
  await fillNewRoutine(page, 'Teeth', '');
  await pressButton(page, 'Add cards myself');

  await pressButton(page, 'Add card');
  await page.getByLabel('What to do').pressSequentially('Brush your teeth');
  await pressButton(page, 'Done');

  await expect(getCardButtons(page).getByTestId('symbol-brush-teeth')).toBeVisible();
});

test('a new user gets from sign-up to the reward screen', async ({ page }) => {
  await signUpWithLearner(page);
  await pressButton(page, /^Bean/);

  await pressButton(page, 'New routine');
  await page.getByLabel('Reward', { exact: true }).fill('One cookie');
  await fillNewRoutine(page, 'Clean hands', 'wash hands');
  await pressButton(page, 'Make steps');
  await getCardButtons(page).first().waitFor();
  const cardTexts = await getCardButtons(page).allInnerTexts();
  await approveAndStart(page);
  await enterPin(page);
  await enterPin(page);
  for (const text of cardTexts) await completeCard(page, text);

  await expectHeading(page, 'All done!');
  await expect(page.getByText('One cookie')).toBeVisible();
});
