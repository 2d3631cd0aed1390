import type { PushPermission, PushService, ReminderNotification } from '@/src/services/push-service';

/** Keeps notifications in memory and never shows them. */
export class FakePushService implements PushService {
  permission: PushPermission;
  scheduledNotifications: ReminderNotification[] = [];
  deliveredNotifications: ReminderNotification[] = [];
  private readonly tapListeners = new Set<(propertyId: string) => void>();

  constructor(permission: PushPermission = 'granted') {
    this.permission = permission;
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async register(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async schedule(reminder: ReminderNotification): Promise<void> {
    this.scheduledNotifications.push(reminder);
  }

  async cancelScheduled(): Promise<void> {
    this.scheduledNotifications = [];
  }

  async dismissDelivered(): Promise<void> {
    this.deliveredNotifications = [];
  }

  subscribeToTaps(listener: (propertyId: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  deliverNextNotification(): void {
    this.deliveredNotifications.push(...this.scheduledNotifications.splice(0, 1));
  }

  tapNotification({ propertyId }: ReminderNotification): void {
    this.tapListeners.forEach((listener) => listener(propertyId));
  }
}
