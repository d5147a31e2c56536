export interface Device {
  /** The phone's language, such as `es-MX`. */
  languageTag(): string;
  /** A version 4 UUID from the system's secure generator. */
  randomId(): string;
  haptic(kind: 'tap' | 'success' | 'error'): void;
  openSettings(): Promise<void>;
  openInBrowser(url: string): Promise<void>;
}
