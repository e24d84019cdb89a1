import * as ExpoNotifications from 'expo-notifications';

import { createNativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

it('creates the Android channel before it asks for permission', async () => {
  await createNativeNotifications().requestPermission();

  expect(expoNotifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    expoNotifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('has no push token in a build without push credentials', async () => {
  expoNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));

  expect(await createNativeNotifications().getPushToken()).toBeNull();
});

it('passes a tapped notification’s learner ID to the listener', async () => {
  const notifications = createNativeNotifications();
  const listener = jest.fn();
  notifications.addTapListener(listener);
  await notifications.showNotification({ title: 'Bean finished', body: 'Bedtime', learnerId: 'learner-1' });
  const [[request]] = expoNotifications.scheduleNotificationAsync.mock.calls;

  expoNotifications.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } });

  expect(listener).toHaveBeenCalledWith('learner-1');
});
