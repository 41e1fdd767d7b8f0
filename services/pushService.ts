import type { PermissionService } from './permissions';

export type PushRegistration = { pushToken: string; platform: 'ios' | 'android' };

export type PushMessage = {
  title: string;
  body: string;
  /** The `machikagi://` link that the message opens. */
  link: string | null;
  /** True if the member tapped it; false if it arrived while the app was open. */
  wasTapped: boolean;
};

export type PushService = PermissionService & {
  /** The device's own token, or null without the permission. Never prompts. */
  register(): Promise<PushRegistration | null>;
  /** Also delivers, once, the tap that launched the app. Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Removes this app's messages from the notification centre. */
  dismissMessages(): Promise<void>;
};
