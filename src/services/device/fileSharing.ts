export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileSharingService {
  /** Opens the share sheet. Resolves when it closes, also when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
