import * as SecureStore from 'expo-secure-store';

import { createTestStore } from '@/test/createTestStore';
import { createFakeAdapters } from '@/test/fakeAdapters';

import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => undefined),
}));

it('stores the token on this device only, under a key that the keychain accepts', async () => {
  await createTestStore({ adapters: { ...createFakeAdapters(), secureStorage: nativeSecureStorage } });

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'pictostep.credentials',
    expect.stringContaining('account-token'),
    {
      keychainAccessible: 'this-device-only',
    },
  );
});
