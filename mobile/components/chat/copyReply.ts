import { convertBodyToPlainText } from '@tertius/core/export';
import { passagesOf } from '@tertius/core/scripture';
import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** Copies `content` as plain text, with "[verify]" after each quotation that is not KJV. */
export async function copyReply(content: string, passages: string | null): Promise<void> {
  const copied = await convertBodyToPlainText(content, passagesOf(passages))
    .then((text) => setStringAsync(text))
    .catch(() => false);
  if (copied) toast.success(i18n.t('chat:copied'));
  else toast.error(i18n.t('chat:notCopied'));
}
