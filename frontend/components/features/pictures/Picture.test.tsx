import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildCards } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { renderWithProviders } from '@/test/renderApp';

import { Picture } from './Picture';
import { PictureRow } from './PictureRow';

const HIDDEN = { includeHiddenElements: true };
const PHOTO_SOURCE = { symbol_id: 'wash-face', image_id: 'image-1' };

describe('Picture', () => {
  it.each([
    ['do-next-step', 'from-a-newer-catalog'],
    ['do-next-step', 'constructor'],
    ['star', null],
  ])('draws %s for the symbol ID %s', (expectedSymbolId, symbolId) => {
    const getPaths = () => screen.UNSAFE_root.findAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);
    render(<Picture source={{ symbol_id: expectedSymbolId, image_id: null }} />);
    const expectedPaths = getPaths();

    screen.rerender(<Picture source={{ symbol_id: symbolId, image_id: null }} />);

    expect(getPaths()).not.toEqual([]);
    expect(getPaths()).toEqual(expectedPaths);
  });

  it('shows a downloaded photo', async () => {
    await renderWithProviders(<Picture source={PHOTO_SOURCE} />);

    expect(screen.getByTestId('photo').props.source).toEqual([{ uri: 'file:///image-1.jpg' }]);
  });

  it('shows the symbol when the photo download fails', async () => {
    const adapters = createFakeAdapters();
    adapters.imageFiles.downloadImage.mockRejectedValue(new Error('status 404'));

    await renderWithProviders(<Picture source={PHOTO_SOURCE} />, { adapters });

    expect(screen.getByTestId('symbol-wash-face', HIDDEN)).toBeOnTheScreen();
  });

  it('shows the symbol when the photo cannot be decoded', async () => {
    await renderWithProviders(<Picture source={PHOTO_SOURCE} />);

    fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'decoding failed' } });

    expect(screen.getByTestId('symbol-wash-face', HIDDEN)).toBeOnTheScreen();
  });
});

describe('PictureRow', () => {
  it.each([
    [6, 6, undefined],
    [7, 5, '+2'],
    [20, 5, '+15'],
  ])(
    'fits %i cards into 314 points as %i tiles and the counter %s',
    (cardCount, expectedTileCount, expectedCounter) => {
      render(<PictureRow cards={buildCards(Array(cardCount).fill('Wash')).map((card) => ({ card }))} />);

      fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 314 } } });

      expect(screen.getAllByTestId('symbol-wash-face', HIDDEN)).toHaveLength(expectedTileCount);
      expect(screen.queryByText(/^\+/, HIDDEN)?.props.children).toBe(expectedCounter);
    },
  );
});
