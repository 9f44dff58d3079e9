import type { Section } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';

/** Names a section by its kind, numbered where the sermon has several: "Point 2". */
export function useSectionLabels(sections: readonly Section[]) {
  const { t } = useTranslation('editor');
  return ({ id, kind }: Section) => {
    const alike = sections.filter((section) => section.kind === kind);
    const number = alike.findIndex((section) => section.id === id) + 1;
    const name = t(`kind.${kind}`);
    return alike.length > 1 && number > 0 ? t('numberedKind', { name, number }) : name;
  };
}
