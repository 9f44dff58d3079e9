import { LIMITS } from '@tertius/core/schemas';
import { countCharacters } from '@tertius/core/text';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccount, useLibrary } from '@/hooks/library';
import { useSavePreferences } from './useSavePreferences';

const SAVE_AFTER_MS = 1000;

/** One text of My preaching. It saves after a pause in typing, and on leaving the field or the app. */
export function usePreachingNote(name: 'convictions' | 'style') {
  const library = useLibrary();
  const savePreferences = useSavePreferences();
  const stored = useAccount().user.preaching[name];
  const [typed, setTyped] = useState<string | null>(null);
  const unsaved = useRef<string | null>(null);

  const save = useCallback(() => {
    if (unsaved.current === null) return;
    const text = Array.from(unsaved.current).slice(0, LIMITS.preachingNote).join('');
    if (savePreferences({ preaching: { [name]: text } })) unsaved.current = null;
  }, [name, savePreferences]);

  useEffect(() => library.onFlush(save), [library, save]);
  useEffect(() => save, [save]);
  useEffect(() => {
    const timer = setTimeout(save, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [typed, save]);

  const value = typed ?? stored;
  return {
    value,
    tooLong: countCharacters(value) > LIMITS.preachingNote,
    onBlur: save,
    onChangeText: (text: string) => {
      unsaved.current = text;
      setTyped(text);
    },
  };
}
