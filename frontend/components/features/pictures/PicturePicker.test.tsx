import { screen } from '@testing-library/react-native';

import { pickPhoto } from '@/services/device/photoPicker';
import { buildCards, buildRoutine } from '@/test/factories';
import { delayResponse, ErrorResponse } from '@/test/FakeServer';
import { advanceTime, enterText, pressButton } from '@/test/renderApp';
import { renderRoutineEditor, SAVE_ROUTE } from '@/test/renderRoutineEditor';
import { NO_REWARD } from '@/utils/reward';

jest.mock('@/services/device/photoPicker', () => ({
  pickPhoto: jest.fn(async () => ({ status: 'picked', uri: 'file:///encoded.jpg' })),
}));

const SUGGESTIONS = { 'Have a snack': ['cookie', 'popcorn'], 'Ride home': ['bicycle'] };
const SUGGESTION_DELAY_MS = 3000;

function suggestSymbols({ body }) {
  return { symbol_ids: SUGGESTIONS[body.text] ?? [] };
}

async function openCard(text = 'Have a snack', symbolId = 'cookie') {
  const result = await renderRoutineEditor(buildRoutine({ cards: buildCards([text], { symbol_id: symbolId }) }), {
    handlers: {
      'POST /symbols/suggestions': suggestSymbols,
      'POST /images': ({ body }) => ({ id: body.get('id') }),
    },
  });
  await pressButton(/^Card 1,/);
  return result;
}

async function openPicker() {
  const result = await openCard();
  await pressButton('Choose picture');
  return result;
}

function delaySuggestions(server) {
  server.setHandler('POST /symbols/suggestions', (request) =>
    delayResponse(suggestSymbols(request), SUGGESTION_DELAY_MS),
  );
}

async function typeCardText(text) {
  await enterText('What to do', text);
  await advanceTime(500);
}

describe('picture suggestions', () => {
  it('follow the text of a new card', async () => {
    await openCard();
    await pressButton('Done');
    await pressButton('Add card');

    await typeCardText('Have a snack');
    await typeCardText('Ride home');

    expect(screen.getByLabelText(/^Picture: Bi/)).toBeOnTheScreen();
  });

  it('stop once the caregiver chooses a picture', async () => {
    await openPicker();
    await pressButton('Cookie, selected');

    await typeCardText('Ride home');

    expect(screen.getByLabelText('Picture: Cookie')).toBeOnTheScreen();
  });

  it('leave a picture that was chosen earlier', async () => {
    await openCard('Have a snack', 'popcorn');

    await typeCardText('Ride home');

    expect(screen.getByLabelText('Picture: Popcorn')).toBeOnTheScreen();
  });

  it('leave a picture that is chosen in the reopened sheet while they load', async () => {
    const { server } = await openCard();
    delaySuggestions(server);
    await typeCardText('Ride home');
    await pressButton('Done');
    await pressButton(/^Card 1,/);
    await pressButton('Choose picture');
    await enterText('Search pictures', 'popcorn');
    await pressButton('Popcorn');

    await advanceTime(SUGGESTION_DELAY_MS);

    expect(screen.getByLabelText('Picture: Popcorn')).toBeOnTheScreen();
  });

  it('leave a card that is saved while they load', async () => {
    const { server } = await openCard();
    delaySuggestions(server);
    await typeCardText('Ride home');
    await pressButton('Done');
    await pressButton('Save');

    await advanceTime(SUGGESTION_DELAY_MS);

    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('do not restore a reward that is removed while they load', async () => {
    const { server } = await renderRoutineEditor(buildRoutine({ reward: NO_REWARD }));
    delaySuggestions(server);
    await pressButton('No reward');
    await enterText('Reward', 'Ride home');
    await pressButton('Remove reward');

    await advanceTime(2 * SUGGESTION_DELAY_MS);

    expect(screen.queryByLabelText('Remove reward')).toBeNull();
  });

  it('resume after a reward with a chosen picture is removed', async () => {
    const { server } = await openCard();
    await pressButton('Done');
    await pressButton('Play ball outside');
    await pressButton('Choose reward picture');
    await pressButton('Take a photo');
    await pressButton('Remove reward');

    await enterText('Reward', 'Ride home');
    await advanceTime(500);
    await pressButton('Done');
    await pressButton('Save');

    expect(server.getRequests(SAVE_ROUTE)[0].body.reward.symbol_id).toBe('bicycle');
  });

  it('come from the local search while offline', async () => {
    const { server } = await openCard('Have a snack', 'do-next-step');
    server.isReachable = false;

    await typeCardText('Popcorn');

    expect(screen.getByLabelText('Picture: Popcorn')).toBeOnTheScreen();
  });
});

describe('Regenerate picture', () => {
  it.each([
    ['cookie', 'Popcorn'],
    ['popcorn', 'Cookie'],
    ['bicycle', 'Cookie'],
  ])('replaces %s with %s', async (symbolId, expectedLabel) => {
    await openCard('Have a snack', symbolId);

    await pressButton('Regenerate picture');

    expect(screen.getByLabelText(`Picture: ${expectedLabel}`)).toBeOnTheScreen();
  });

  it('says when no other picture matches', async () => {
    await openCard('Ride home', 'bicycle');

    await pressButton('Regenerate picture');

    expect(screen.getByText(/No other picture matches/)).toBeOnTheScreen();
  });
});

describe('PicturePicker', () => {
  it('opens on the suggestions for the card text', async () => {
    await openPicker();

    await pressButton('Popcorn');

    expect(screen.getByLabelText('Picture: Popcorn')).toBeOnTheScreen();
  });

  it('searches keywords while offline', async () => {
    const { server } = await openPicker();
    server.isReachable = false;

    await enterText('Search pictures', 'loo');

    expect(screen.getByLabelText('Sit on the toilet')).toBeOnTheScreen();
  });

  it('lists one category', async () => {
    await openPicker();

    await pressButton('Toilet');

    expect(screen.getByLabelText('Sit on the toilet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Popcorn')).toBeNull();
  });

  it('saves an uploaded photo with the symbol as its fallback', async () => {
    const { server } = await openPicker();

    await pressButton('Take a photo');
    await pressButton('Done');
    await pressButton('Save');

    const imageId = server.getRequests('POST /images')[0].body.get('id');
    expect(server.getRequests(SAVE_ROUTE)[0].body.cards[0]).toMatchObject({ symbol_id: 'cookie', image_id: imageId });
  });

  it('retries a failed upload with the same image ID', async () => {
    const { server } = await openPicker();
    server.setHandler('POST /images', new ErrorResponse(500, 'server_error'));
    await pressButton('Choose a photo');
    server.setHandler('POST /images', {});

    await pressButton('Try again');

    const [firstId, secondId] = server.getRequests('POST /images').map(({ body }) => body.get('id'));
    expect(secondId).toBe(firstId);
    expect(screen.getByLabelText('Picture: your photo')).toBeOnTheScreen();
  });

  it('ignores an upload that finishes after Cancel', async () => {
    const { server } = await openPicker();
    server.setHandler('POST /images', () => delayResponse({}, 2000));
    await pressButton('Choose a photo');
    expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();

    await pressButton('Cancel');
    await advanceTime(3000);

    expect(screen.getByLabelText('Picture: Cookie')).toBeOnTheScreen();
  });

  it('offers the system settings when the camera permission is denied', async () => {
    const { adapters } = await openPicker();
    pickPhoto.mockResolvedValueOnce({ status: 'denied' });

    await pressButton('Take a photo');
    await pressButton('Open settings');

    expect(adapters.dialogs.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
