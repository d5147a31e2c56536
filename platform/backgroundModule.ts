import { NativeModules } from 'react-native';

/** Android only: BackgroundModule.kt. */
interface BackgroundModule {
  /** Emits `HuacalTimer` with `id`. `delayMs` does not count time with the CPU suspended. */
  startTimer(id: number, delayMs: number): void;
  cancelTimer(id: number): void;
  /** Starts the foreground service, or updates it. `types` is a mask of its service types. */
  startService(types: number, title: string, body: string): void;
  stopService(): void;
  /** Saves the notification that is posted whenever the service ends. Null deletes it. */
  setResumePrompt(title: string | null, body: string | null): void;
  /** The lock is not held during `delayMs`. */
  acquireWakeLock(delayMs: number): void;
  releaseWakeLock(): void;
  playAlarm(isLooping: boolean): void;
  stopAlarm(): void;
  /** From 0 to 1. */
  getAlarmVolume(): Promise<number>;
}

export const getBackgroundModule = (): BackgroundModule => NativeModules.HuacalBackground;
