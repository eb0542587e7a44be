export interface TextSharingAdapter {
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
}
