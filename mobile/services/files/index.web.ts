import type { OutgoingFile } from './types';

// Safari reads the address some time after the click, so it is kept until the next download.
let lastAddress = '';

function download(file: File) {
  clearExportedFiles();
  lastAddress = URL.createObjectURL(file);
  const link = document.createElement('a');
  link.href = lastAddress;
  link.download = file.name;
  link.click();
}

/** Downloads the file. One that is to be sent goes to the share sheet, where the browser has one. */
export async function shareFile({ name, mimeType, content, toSend }: OutgoingFile): Promise<void> {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const file = new File([part], name, { type: mimeType });
  if (!toSend || !('canShare' in navigator) || !navigator.canShare({ files: [file] })) {
    download(file);
    return;
  }
  await navigator.share({ files: [file] }).catch((error: unknown) => {
    // A browser refuses to open the sheet long after the tap, as on a slow connection.
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) download(file);
  });
}

export function clearExportedFiles(): void {
  URL.revokeObjectURL(lastAddress);
}
