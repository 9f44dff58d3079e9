import type { SermonDoc } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { KeyboardScroll, Screen } from '@/components/ui';
import type { Spot } from '@/hooks/editor/useLooseEnds';
import { useSectionLabels } from '@/hooks/editor/useSectionLabels';
import { useTopFirst } from '@/hooks/editor/useTopFirst';
import { useLibrary, useSermon } from '@/hooks/library';
import { EditorBar } from './EditorBar';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorSheets, type OpenSheet, type SheetState } from './EditorSheets';
import { LeaveGuard } from './LeaveGuard';
import { LooseEndsLine } from './LooseEndsLine';
import { SectionCard } from './SectionCard';
import { SermonUnavailable } from './SermonUnavailable';

interface SermonEditorProps {
  sermonId: string;
  /** The chat is beside the editor, so the editor needs no way back to it. */
  paired?: boolean;
}

export function SermonEditor({ sermonId, paired = false }: SermonEditorProps) {
  const { t } = useTranslation('editor');
  const query = useSermon(sermonId);
  if (query.data?.sermon.deletedAt !== null)
    return <SermonUnavailable title={t('draft')} query={query} />;
  return <Editor key={sermonId} doc={query.data} paired={paired} />;
}

function Editor({ doc, paired }: { doc: SermonDoc; paired: boolean }) {
  const { sermon } = doc;
  const library = useLibrary();
  const sections = useMemo(() => liveSections(doc), [doc]);
  const shown = useTopFirst(sections);
  const labelOf = useSectionLabels(sections);
  const [sheet, setSheet] = useState<SheetState>({ name: null, caret: 0 });
  const [spot, setSpot] = useState<Spot>();

  const caret = useRef({ sectionId: '', offset: 0 });
  const [caretSectionId, setCaretSectionId] = useState<string>();

  const moveCaret = useCallback((sectionId: string, offset: number) => {
    caret.current = { sectionId, offset };
    setCaretSectionId(sectionId);
  }, []);

  const open = useCallback<OpenSheet>(
    (name, sectionId) => {
      Keyboard.dismiss();
      library.flush();
      const offset = caret.current.sectionId === sectionId ? caret.current.offset : 0;
      setSheet((last) => ({ name, sectionId: sectionId ?? last.sectionId, caret: offset }));
    },
    [library],
  );

  return (
    <Screen className="bg-list">
      <EditorHeader
        title={paired ? null : sermon.title}
        canReorder={sections.length > 1}
        caretSectionId={sections.find(({ id }) => id === caretSectionId)?.id}
        onOpen={open}
      />
      <LooseEndsLine sermon={sermon} sections={sections} onJump={setSpot} />
      <KeyboardScroll
        className="gap-4 p-3 pb-8 sm:p-4"
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
      >
        <SyncNotices sermonId={sermon.id} />
        {shown.map((section) => (
          <SectionCard
            key={section.id}
            section={section}
            label={labelOf(section)}
            passages={sermon.passages}
            spot={spot?.sectionId === section.id ? spot : undefined}
            onCaretMove={moveCaret}
            onOpen={open}
          />
        ))}
        <EditorFooter doc={doc} sectionCount={sections.length} onOpen={open} />
      </KeyboardScroll>
      <EditorBar sermon={sermon} sections={sections} paired={paired} onOpen={open} />
      <EditorSheets
        doc={doc}
        sections={sections}
        sheet={sheet}
        onOpen={open}
        onClose={() => setSheet((last) => ({ ...last, name: null }))}
        onAdded={(sectionId) => setSpot({ sectionId, start: 0, end: 0 })}
      />
      <LeaveGuard />
    </Screen>
  );
}
