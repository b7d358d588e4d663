export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifications {
  /** Asks the user if they have not decided yet. Resolves with true when notifications are allowed. */
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Calls `listener` for each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
