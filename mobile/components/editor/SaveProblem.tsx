import { countCharacters } from '@tertius/core/text';
import { useTranslation } from 'react-i18next';
import { Button, Problem } from '@/components/ui';
import type { Autosave } from '@/hooks/editor/useAutosave';

/** Why a field's text is not saved. It draws nothing while all is well. */
export function SaveProblem({ field: { state, text, limit, save } }: { field: Autosave }) {
  const { t } = useTranslation(['editor', 'common']);
  if (state === 'tooLong') {
    return <Problem message={t('save.tooLong', { limit, over: countCharacters(text) - limit })} />;
  }
  if (state !== 'failed') return null;
  return (
    <Problem message={t('save.fieldFailed')}>
      <Button label={t('common:retry')} variant="outline" size="sm" onPress={save} />
    </Problem>
  );
}
