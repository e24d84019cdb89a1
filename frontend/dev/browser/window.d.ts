/** Values through which end-to-end tests configure and observe the browser stand-ins. */
interface Window {
  pictostepApiUrl?: string;
  pictostepHasVoice?: boolean;
  pictostepPermissionAnswer?: 'granted' | 'denied';
  pictostepLog: {
    spokenTexts: string[];
    sharedTexts: string[];
    notifications: { title: string; body: string }[];
  };
}
