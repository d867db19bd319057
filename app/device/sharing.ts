/** The system's share sheet. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Deletes the app's copies of the files that it has shared. */
  deleteSharedFiles: () => void;
}
