import type { Appearance } from '@/domain/settings';

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface SystemUi {
  /** Applies `appearance` to native pickers, dialogs and the keyboard. */
  setAppearance(appearance: Appearance): void;
  setRootBackgroundColor(color: string): void;
  hideSplashScreen(): void;
  playLightHaptic(): void;
}

export interface AppLifecycle {
  /** Calls `handler` on each return to the foreground and returns the unsubscribe function. */
  onForeground(handler: () => void): () => void;
}

export interface IdGenerator {
  /** Returns a random UUID. */
  createId(): string;
}
