import { parseProse } from '@tertius/core/prose';
import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';

export async function copyMessage(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast.success(i18n.t('chat:copied'));
  else toast.error(i18n.t('chat:notCopied'));
}

/** A reply as it reads on screen, without its Markdown marks. */
export function plainReply(content: string): string {
  return parseProse(content)
    .map(
      (block) =>
        (block.type === 'listItem' ? `${block.marker} ` : '') +
        block.spans.map(({ text }) => text).join(''),
    )
    .join('\n\n');
}
