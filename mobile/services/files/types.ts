export interface OutgoingFile {
  /** With its extension, and safe for a file system. */
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}
