import type { SermonDoc } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { KeyboardScroll, Screen } from '@/components/ui';
import type { Spot } from '@/hooks/editor/useLooseEnds';
import { useSectionLabels } from '@/hooks/editor/useSectionLabels';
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
  const labelOf = useSectionLabels(sections);
  const [sheet, setSheet] = useState<SheetState>({ name: null });
  const [spot, setSpot] = useState<Spot>();

  const open = useCallback<OpenSheet>(
    (name, subject) => {
      Keyboard.dismiss();
      library.flush();
      setSheet((last) => ({ ...last, ...subject, name }));
    },
    [library],
  );

  return (
    <Screen className="bg-list">
      <EditorHeader
        title={paired ? null : sermon.title}
        canReorder={sections.length > 1}
        onOpen={open}
      />
      <LooseEndsLine sermon={sermon} sections={sections} onJump={setSpot} />
      <KeyboardScroll
        className="gap-4 p-3 pb-8 sm:p-4"
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
      >
        <SyncNotices sermonId={sermon.id} />
        {sections.map((section) => (
          <SectionCard
            key={section.id}
            section={section}
            label={labelOf(section)}
            passages={sermon.passages}
            spot={spot?.sectionId === section.id ? spot : undefined}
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
