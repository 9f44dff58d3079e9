import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

/** Copies `pendingText` and shows a toast. Resolves to false if loading or copying it fails. */
export async function copyToClipboard(
  pendingText: Promise<string>,
  messages: { success: string; failure: string },
): Promise<boolean> {
  const copied = await pendingText.then((text) => setStringAsync(text)).catch(() => false);
  if (copied) toast.success(messages.success);
  else toast.error(messages.failure);
  return copied;
}
