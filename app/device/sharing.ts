/** The system's share sheet. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Returns the text that another app has shared to this one, or '', and erases the system's copy. */
  takeIncomingText: () => string;
  /** Deletes the app's copies of the files that it has shared. */
  deleteSharedFiles: () => void;
}
