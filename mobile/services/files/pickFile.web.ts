import { checkFileSize } from '@tertius/core/import';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './types';

export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  checkFileSize(asset.file.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
