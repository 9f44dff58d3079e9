import { LIMITS, type ChatMessage } from '@tertius/core/schemas';
import { countCharacters, shorten } from '@tertius/core/text';
import { i18n } from '../i18n';

/** A passage's answered questions as sermon notes. The oldest give way where they don't all fit. */
export function notesFromStudy(messages: readonly ChatMessage[]): string {
  const exchanges: string[] = [];
  let question = '';
  for (const { role, status, content } of messages) {
    if (role === 'user') question = content;
    else if (status === 'done')
      exchanges.push(
        `${i18n.t('sermons:form.question')} ${question}\n${i18n.t('sermons:form.answer')} ${content}`,
      );
  }

  const fits = () => countCharacters(exchanges.join('\n\n')) <= LIMITS.notes;
  while (exchanges.length > 1 && !fits()) exchanges.shift();
  return fits() ? exchanges.join('\n\n') : shorten(exchanges.join(), LIMITS.notes);
}
