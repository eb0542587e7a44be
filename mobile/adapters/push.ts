import type { PushDevice } from '@cinque/core';

/** `requestable` means not granted, while the system would still show its prompt. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

type Unsubscribe = () => void;

/** The phone's half of the push service. The server's `PushService` has `send`. */
export interface PushAdapter {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the address at which the platform's gateway reaches this phone. */
  register(): Promise<PushDevice>;
  onTokenChange(listener: (device: PushDevice) => void): Unsubscribe;
  /** Reports a push that arrives in the foreground. */
  onReceive(listener: (route: string) => { shouldShowBanner: boolean }): Unsubscribe;
  /** Reports each tapped push once, starting with the one that launched the app. */
  onTap(listener: (route: string) => void): Unsubscribe;
  /** Removes the app's pushes from the notification tray. */
  dismissPushes(): Promise<void>;
}
