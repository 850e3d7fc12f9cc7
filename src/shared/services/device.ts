export type HapticEffect =
  | 'selection'
  | 'lightImpact'
  | 'mediumImpact'
  | 'heavyImpact'
  | 'success'
  | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface SharedFile {
  /** The file name with its extension. */
  name: string;
  mediaType: string;
  content: Blob;
}

/** The share methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left on this device. */
  deleteSharedFiles(): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that open the running app. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
