/** `undetermined` means that the system can still show its prompt; after `denied` only its settings can grant it. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type ReminderNotification = { propertyId: string; triggerAt: string; title: string; body: string };

/** Local notifications for reminders. */
export type PushService = {
  getPermission(): Promise<PushPermission>;
  /** Asks for the permission, unless the user has already decided. */
  register(): Promise<PushPermission>;
  schedule(reminder: ReminderNotification): Promise<void>;
  cancelScheduled(): Promise<void>;
  /** Removes the notifications that the system is showing. */
  dismissDelivered(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (propertyId: string) => void): () => void;
};
