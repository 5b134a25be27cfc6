/** The app's own temporary copy of a file that the user picked. */
export interface PickedFile {
  uri: string;
  byteCount: number;
}

export interface Files {
  /** Offers `text` as a file in the share sheet. Resolves to false when the user dismisses it. */
  shareFile(fileName: string, text: string): Promise<boolean>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Rejects when the file is not text. */
  readText(file: PickedFile): Promise<string>;
  deleteFile(file: PickedFile): Promise<void>;
}
