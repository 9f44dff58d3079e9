import type { NewChange, SermonSummary } from '@tertius/core/schemas';
import { copyOf, liveSections } from '@tertius/core/sermon';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/hooks/library';
import { newId } from '@/lib/ids';
import { toast } from '@/lib/toast';

export function useSermonActions() {
  const { t } = useTranslation('sermons');
  const library = useLibrary();

  return useMemo(() => {
    const unreadable = () => toast.error(t('loadFailed'));

    function save(change: NewChange, confirmation: string) {
      try {
        library.apply(change);
        toast.success(confirmation);
      } catch {
        toast.error(t('saveFailed'));
      }
    }

    return {
      /** Opens the draft, or the chat while there is none. */
      open: ({ id }: SermonSummary) =>
        void library.readSermon(id).then((doc) => {
          router.navigate(`/sermon/${id}/${doc && liveSections(doc).length > 0 ? 'edit' : 'chat'}`);
        }, unreadable),
      duplicate: ({ id }: SermonSummary) =>
        void library
          .readSermon(id)
          .then(
            (doc) => (doc ? save(copyOf(doc, newId), t('done.duplicated')) : unreadable()),
            unreadable,
          ),
      setArchived: ({ id }: SermonSummary, archived: boolean) =>
        save(
          { type: 'sermon.archive', sermonId: id, archived },
          t(archived ? 'done.archived' : 'done.unarchived'),
        ),
      remove: ({ id }: SermonSummary) =>
        save({ type: 'sermon.delete', sermonId: id }, t('done.deleted')),
      restore: ({ id }: SermonSummary) =>
        save({ type: 'sermon.restore', sermonId: id }, t('done.restored')),
    };
  }, [library, t]);
}
