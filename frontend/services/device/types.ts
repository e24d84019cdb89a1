import type { ComponentType } from 'react';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface ImageDownload {
  imageId: string;
  url: string;
  headers: Record<string, string>;
}

export interface ImageFiles {
  /** Returns the local URI of a cached photo, or null. */
  findUri: (imageId: string) => string | null;
  /** Stores a photo and returns its local URI. */
  downloadImage: (download: ImageDownload) => Promise<string>;
  deleteAllExcept: (imageIds: ReadonlySet<string>) => void;
  /** Returns the FormData value that uploads the JPEG at `uri`. */
  createUploadPart: (uri: string) => Promise<Blob>;
}

export interface Speech {
  hasVoice: () => Promise<boolean>;
  /** Replaces the current utterance. Resolves when speech ends or is stopped, and at once without a voice. */
  speakText: (text: string, rate: number) => Promise<void>;
  stopSpeaking: () => void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves to null in a build without push credentials. */
  getPushToken: () => Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  showNotification: (content: { title: string; body: string; learnerId: string }) => Promise<void>;
  /** Returns a function that removes the listener. */
  addTapListener: (listener: (learnerId: string) => void) => () => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  shareText: (message: string) => Promise<void>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
}

/** The picker is open while it is mounted. Values are `YYYY-MM-DD` or `HH:MM`, by `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The platform features that an entry point hands to the app. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  imageFiles: ImageFiles;
  speech: Speech;
  notifications: Notifications;
  dialogs: Dialogs;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
