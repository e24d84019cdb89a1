import type { DeviceAdapters, Dialogs, NotificationPermission, Notifications, Speech } from '@/services/device/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserImageFiles } from './browserImageFiles';

const PERMISSION_KEY = 'pictostep-dev.notificationPermission';

const speech: Speech = {
  hasVoice: () => Promise.resolve(window.pictostepHasVoice ?? true),

  async speakText(text, rate) {
    if (!(await speech.hasVoice())) return;
    window.pictostepLog.spokenTexts.push(text);
    speechSynthesis.cancel();
    await new Promise((resolve) => {
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { rate, lang: 'en', onend: resolve, onerror: resolve }),
      );
    });
  },

  stopSpeaking: () => speechSynthesis.cancel(),
};

const notifications: Notifications = {
  getPermission: () =>
    Promise.resolve((localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission),

  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, window.pictostepPermissionAnswer ?? 'granted');
    return notifications.getPermission();
  },

  getPushToken: () => Promise.resolve(null),

  showNotification({ title, body }) {
    window.pictostepLog.notifications.push({ title, body });
    return Promise.resolve();
  },

  addTapListener: () => () => undefined,
};

const dialogs: Dialogs = {
  requestConfirmation: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),

  shareText(message) {
    window.pictostepLog.sharedTexts.push(message);
    window.alert(message);
    return Promise.resolve();
  },

  openSystemSettings: () => Promise.resolve(window.alert('On a phone, this opens the system settings.')),
};

export function createBrowserAdapters(): DeviceAdapters {
  window.pictostepLog = { spokenTexts: [], sharedTexts: [], notifications: [] };
  return {
    secureStorage: AsyncStorage,
    imageFiles: browserImageFiles,
    speech,
    notifications,
    dialogs,
    DateTimePicker: BrowserDateTimePicker,
  };
}
