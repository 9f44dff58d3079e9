export interface OutgoingFile {
  /** With its extension, and safe for a file system. */
  name: string;
  mimeType: string;
  content: Uint8Array | string;
  /** Meant for another person. Only a browser treats that differently from saving. */
  toSend?: boolean;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}
