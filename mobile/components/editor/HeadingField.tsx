import { LIMITS, type Section } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { TextArea } from '@/components/ui';
import { useAutosave } from '@/hooks/editor/useAutosave';
import { useLibrary } from '@/hooks/library';
import { oneLine } from '@/lib/oneLine';
import { idsOf } from '@/lib/sectionChanges';
import { SaveProblem } from './SaveProblem';

export function HeadingField({ section, label }: { section: Section; label: string }) {
  const { t } = useTranslation('editor');
  const library = useLibrary();
  const field = useAutosave({
    stored: section.heading,
    row: section,
    limit: LIMITS.heading,
    write: (heading) => library.apply({ type: 'section.update', ...idsOf(section), heading }),
  });
  return (
    <>
      <TextArea
        aria-label={t('section.heading', { label })}
        placeholder={t('placeholder.heading')}
        value={field.text}
        {...oneLine(field.change)}
        onBlur={field.save}
        className={`-my-2.5 py-2.5 text-lg leading-6 ${field.text ? 'font-bold' : 'font-normal'}`}
      />
      <SaveProblem field={field} />
    </>
  );
}
