export type FileKind = 'csv' | 'backup';

export type TextFile = { name: string; text: string };

export type Files = {
  /** Null if the user cancels. Throws `Problem('file-too-large')` or `Problem('file-unreadable')`. */
  pickText(kind: FileKind): Promise<TextFile | null>;
  /** Opens the share sheet, or downloads on the web. Throws `Problem('file-not-shared')`. */
  share(name: string, text: string, mimeType: string): Promise<void>;
};
