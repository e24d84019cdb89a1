import { TextInput } from 'react-native';

import type { DateTimePickerProps, DeviceAdapters } from '@/services/device/types';

/** Confirms the text that a test enters with `fireEvent.changeText(screen.getByTestId('date-time-picker'), value)`. */
function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" value={value} onChangeText={onConfirm} />;
}

export function createFakeAdapters() {
  const secureValues = new Map<string, string>();
  const uriByImageId = new Map<string, string>();
  return {
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    imageFiles: {
      findUri: (imageId) => uriByImageId.get(imageId) ?? null,
      downloadImage: jest.fn(async ({ imageId }) => uriByImageId.set(imageId, `file:///${imageId}.jpg`).get(imageId)!),
      deleteAllExcept: (imageIds) =>
        [...uriByImageId.keys()].forEach((id) => imageIds.has(id) || uriByImageId.delete(id)),
      createUploadPart: async () => new Blob(['photo']),
    },
    speech: { hasVoice: jest.fn(async () => true), speakText: jest.fn(async () => undefined), stopSpeaking: jest.fn() },
    notifications: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPushToken: jest.fn(async () => null),
      showNotification: jest.fn(async () => undefined),
      addTapListener: jest.fn(() => jest.fn()),
    },
    dialogs: {
      requestConfirmation: jest.fn(async () => true),
      shareText: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    DateTimePicker: FakeDateTimePicker,
  } satisfies DeviceAdapters;
}
