import type { Section, SectionKind, SermonDoc } from '@tertius/core/schemas';
import { sermonWords } from '@tertius/core/sermon';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '@/components/documents/ExportSheet';
import { HistorySheet } from '@/components/history/HistorySheet';
import { useEdit } from '@/hooks/editor/useEdit';
import { useSectionLabels } from '@/hooks/editor/useSectionLabels';
import { newId } from '@/lib/ids';
import { idsOf } from '@/lib/sectionChanges';
import { KindSheet } from './KindSheet';
import { LengthSheet } from './LengthSheet';
import { OrderSheet } from './OrderSheet';
import { ReviseSheet } from './ReviseSheet';
import { SectionMenu } from './SectionMenu';

type SheetName =
  'addBelow' | 'addLast' | 'export' | 'history' | 'kind' | 'length' | 'menu' | 'order' | 'revise';

export interface SheetState {
  name: SheetName | null;
  /** It outlasts a sheet, so that the menu can lead to another about the same section. */
  sectionId?: string;
  caret: number;
}

export type OpenSheet = (name: SheetName, sectionId?: string) => void;

interface EditorSheetsProps {
  doc: SermonDoc;
  sections: Section[];
  sheet: SheetState;
  onOpen: OpenSheet;
  onClose: () => void;
  onAdded: (sectionId: string) => void;
}

/** The editor's sheets, one open at a time. */
export function EditorSheets({
  doc,
  sections,
  sheet,
  onOpen,
  onClose,
  onAdded,
}: EditorSheetsProps) {
  const { sermon } = doc;
  const { t } = useTranslation('editor');
  const edit = useEdit();
  const labelOf = useSectionLabels(sections);
  const section = doc.sections.find(({ id }) => id === sheet.sectionId);

  const named = (name: SheetName) => ({ open: sheet.name === name, onClose });

  const about = (subject: Section) => ({
    section: subject,
    label: labelOf(subject),
    passages: sermon.passages,
  });

  const addAfter = (before: Section | undefined) => (kind: SectionKind) => {
    const sectionId = newId();
    const afterId = before && kind !== 'title' ? before.id : null;
    if (edit({ type: 'section.add', sermonId: sermon.id, sectionId, kind, afterId }))
      onAdded(sectionId);
  };

  return (
    <>
      <ExportSheet {...named('export')} sermonId={sermon.id} />
      <LengthSheet {...named('length')} sermon={sermon} words={sermonWords(sections)} />
      <OrderSheet {...named('order')} sermonId={sermon.id} sections={sections} />
      <KindSheet
        {...named('addLast')}
        title={t('section.add')}
        sections={sections}
        onPick={addAfter(sections.at(-1))}
      />
      {section && (
        <>
          <SectionMenu
            {...named('menu')}
            section={section}
            label={labelOf(section)}
            caret={sheet.caret}
            sectionCount={sections.length}
            onOpen={onOpen}
          />
          <KindSheet
            {...named('addBelow')}
            title={t('section.add')}
            sections={sections}
            onPick={addAfter(section)}
          />
          <KindSheet
            {...named('kind')}
            title={t('section.changeKind')}
            sections={sections}
            current={section.kind}
            onPick={(kind) => edit({ type: 'section.update', ...idsOf(section), kind })}
          />
          <HistorySheet {...named('history')} {...about(section)} />
          <ReviseSheet key={section.id} {...named('revise')} {...about(section)} />
        </>
      )}
    </>
  );
}
