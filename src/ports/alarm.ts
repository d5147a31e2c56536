export interface AlertText {
  title: string;
  body: string;
}

/** The kitchen's sounds. */
export interface Alarm {
  /** Rings until `silence`. Calling it again only changes the text. */
  ring(text: AlertText): Promise<void>;
  silence(): Promise<void>;
  /** Sounds once. */
  chime(text: AlertText): Promise<void>;
}
