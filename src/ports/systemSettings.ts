export type SystemCheck = 'alarmChannel' | 'alarmVolume' | 'battery';

/** The push and location ports answer the other two. */
export type PhoneCheck = SystemCheck | 'notifications' | 'location';

/** The system settings that can keep an order from ringing. */
export interface SystemSettings {
  /** Whether each check passes. A check that this system cannot answer is omitted. */
  runChecks(): Promise<Partial<Record<SystemCheck, boolean>>>;
  /** Opens the page of Settings that fixes `check`. */
  openPage(check: Exclude<PhoneCheck, 'location'>): Promise<void>;
}
