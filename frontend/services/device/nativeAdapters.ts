import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDialogs } from './nativeDialogs';
import { nativeImageFiles } from './nativeImageFiles';
import { createNativeNotifications } from './nativeNotifications';
import { nativeSecureStorage } from './nativeSecureStorage';
import { createNativeSpeech } from './nativeSpeech';
import type { DeviceAdapters } from './types';

export function createNativeAdapters(): DeviceAdapters {
  return {
    secureStorage: nativeSecureStorage,
    imageFiles: nativeImageFiles,
    speech: createNativeSpeech(),
    notifications: createNativeNotifications(),
    dialogs: nativeDialogs,
    DateTimePicker: NativeDateTimePicker,
  };
}
