import type { OutgoingFile } from "./types";

// Safari reads the address some time after the click, so it is kept until the next download.
let lastAddress = "";

/** A browser has no share sheet to rely on, so it downloads the file. */
export function shareFile({
  name,
  mimeType,
  content,
}: OutgoingFile): Promise<void> {
  clearExportedFiles();
  const part = typeof content === "string" ? content : new Uint8Array(content);
  lastAddress = URL.createObjectURL(new Blob([part], { type: mimeType }));
  const link = document.createElement("a");
  link.href = lastAddress;
  link.download = name;
  link.click();
  return Promise.resolve();
}

export function clearExportedFiles(): void {
  URL.revokeObjectURL(lastAddress);
}
