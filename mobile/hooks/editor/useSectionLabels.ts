import { getKindOrdinal } from '@tertius/core/outline';
import type { Section } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';

/** Names a section by its kind, numbered where the sermon has several: "Point 2". */
export function useSectionLabels(sections: readonly Section[]) {
  const { t } = useTranslation('editor');
  return (section: Section) => {
    const name = t(`kind.${section.kind}`);
    const number = getKindOrdinal(section, sections);
    return number === null ? name : t('numberedKind', { name, number });
  };
}
