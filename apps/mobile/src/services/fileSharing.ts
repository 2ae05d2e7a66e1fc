export interface FileSharing {
  /** Opens the share sheet with the file; on the web, downloads it. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
}
