import { checkFileSize } from '@tertius/core/import';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './types';

/** Null if the picker is dismissed. It offers every type, as systems disagree on Markdown's. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    checkFileSize(copy.size);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}
