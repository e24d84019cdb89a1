import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { pickPhoto } from './photoPicker';

const mockImage = { saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg' })), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: jest.fn(async () => mockImage), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function buildPickerResult(width = 800, height = 600) {
  return { canceled: false, assets: [{ uri: 'file:///photo.heic', width, height }] };
}

async function completePhotoPick(source) {
  const result = pickPhoto(source);
  await jest.runAllTimersAsync();
  return result;
}

describe('pickPhoto', () => {
  beforeEach(() => {
    launchImageLibraryAsync.mockResolvedValue(buildPickerResult());
  });

  it('re-encodes a library photo as JPEG', async () => {
    expect(await completePhotoPick('library')).toEqual({ status: 'picked', uri: 'file:///encoded.jpg' });
    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it.each([
    [4000, 3000, [[{ width: 1024 }]]],
    [3000, 4000, [[{ height: 1024 }]]],
    [1024, 600, []],
  ])('limits the longer edge of a %i by %i photo', async (width, height, expectedCalls) => {
    launchImageLibraryAsync.mockResolvedValue(buildPickerResult(width, height));

    await completePhotoPick('library');

    expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    [true, 'picked'],
    [false, 'denied'],
  ])('maps camera permission %s to the status %s', async (granted, expectedStatus) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted });
    launchCameraAsync.mockResolvedValue(buildPickerResult());

    expect((await completePhotoPick('camera')).status).toBe(expectedStatus);
  });

  it('waits for the dismissal animation only on iOS', async () => {
    const onResolved = jest.fn();

    void pickPhoto('library').then(onResolved);
    await jest.advanceTimersByTimeAsync(500);

    expect(onResolved).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });

  it('reports a closed picker as canceled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await completePhotoPick('library')).toEqual({ status: 'canceled' });
  });

  it('reports an undecodable file as failed', async () => {
    mockContext.renderAsync.mockRejectedValueOnce(new Error('decoding failed'));

    expect(await completePhotoPick('library')).toEqual({ status: 'failed' });
  });
});
