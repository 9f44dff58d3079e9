import { convertBodyToPlainText } from '@tertius/core/export';
import { passagesOf } from '@tertius/core/scripture';
import { copyToClipboard } from '@/lib/copyToClipboard';
import { i18n } from '@/lib/i18n';

/** Copies `content` as plain text, with "[verify]" after each quotation that is not KJV. */
export async function copyReply(content: string, passages: string | null): Promise<void> {
  const pendingText = convertBodyToPlainText(content, passagesOf(passages));
  await copyToClipboard(pendingText, {
    success: i18n.t('chat:copied'),
    failure: i18n.t('chat:notCopied'),
  });
}
