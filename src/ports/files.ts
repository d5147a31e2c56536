export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  bytes: number;
}

export interface Files {
  /** Null when the person backs out. */
  pickSpreadsheet(): Promise<LocalFile | null>;
  /** A multipart body with the file under `field`. */
  toForm(field: string, file: LocalFile): Promise<FormData>;
  /** Opens the system's share sheet with a text file. */
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  shareText(title: string, text: string): Promise<void>;
}
