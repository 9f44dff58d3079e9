import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile } from './types';

const exportFolder = () => new Directory(Paths.cache, 'exports');

/** Saves the file and opens the system share sheet. Resolves when the sheet closes. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  // The file stays afterwards: on Android the receiving app reads it once the sheet has closed.
  // iOS takes the type from the name's extension.
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Removes every exported copy, so that none outlives its owner's session. */
export function clearExportedFiles(): void {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}
