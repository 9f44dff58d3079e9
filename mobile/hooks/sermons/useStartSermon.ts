import type { Brief, SectionKind } from '@tertius/core/schemas';
import { formatReferences, readStartingPassage } from '@tertius/core/scripture';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/hooks/library';
import { useOnline } from '@/hooks/useOnline';
import { newId } from '@/lib/ids';
import { toast } from '@/lib/toast';
import { requestFirstDraft } from '@/stores/firstDraft';

const BLANK_SERMON: SectionKind[] = ['title', 'introduction', 'point', 'conclusion'];

const blankSection = (kind: SectionKind) => ({
  id: newId(),
  kind,
  heading: '',
  body: '',
  editedByUser: false,
});

/** Creates one sermon, however often it is called, and opens it in place of the form. */
export function useStartSermon() {
  const { t } = useTranslation('sermons');
  const library = useLibrary();
  const online = useOnline();
  const created = useRef(false);
  const [destination, setDestination] = useState<string>();

  // Leaves only after `started` has rendered, which is what lifts the form's question on leaving.
  useEffect(() => {
    if (destination) router.replace(destination);
  }, [destination]);

  function start(brief: Brief, { byHand }: { byHand: boolean }) {
    if (created.current) return;
    const sermonId = newId();
    const passage = brief.sourceType === 'passage' ? readStartingPassage(brief.sourceText) : null;
    try {
      library.apply({
        ...brief,
        type: 'sermon.create',
        sermonId,
        passages: passage?.ok ? formatReferences(passage.references) : null,
        sections: byHand ? BLANK_SERMON.map(blankSection) : [],
      });
    } catch {
      toast.error(t('saveFailed'));
      return;
    }
    created.current = true;
    if (online && !byHand) requestFirstDraft(sermonId);
    setDestination(`/sermon/${sermonId}/${byHand ? 'edit' : 'chat'}`);
  }

  return { start, started: destination !== undefined };
}
