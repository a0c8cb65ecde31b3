import type { Topic } from '@sro/domain/notifications/schemas';

export interface PushNotification {
  topic: Topic;
  text: string;
  /** The screen that a tap opens. */
  route: string;
}

/** How news reaches this device. The app knows only this, so a vendor's service could take the local one's place. */
export interface PushGateway {
  /** Starts the notifications that are addressed to `token`, and asks for the permission that the icon's badge needs. */
  register(token: string): Promise<void>;
  /** Gives a function that stops the listening. */
  onNotification(listener: (notification: PushNotification) => void): () => void;
  setBadge(count: number): Promise<void>;
}
