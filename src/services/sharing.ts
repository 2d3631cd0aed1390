export type SharedFile = {
  uri: string;
  mimeType: string;
  /** The name that the recipient sees, from `buildSharedFileName`. */
  sharedFileName: string;
};

/** The system's share sheet. Both functions also resolve when the user cancels. */
export type SharingService = {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
};
