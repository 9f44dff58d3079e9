import { cleanText, countCharacters, fingerprint } from '@tertius/core/text';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { useLibrary } from '@/hooks/library';
import { markUnsaved, type SaveState } from '@/stores/unsaved';

const AFTER_LAST_KEY_MS = 1_000;
const WHILE_TYPING_MS = 5_000;

interface AutosaveOptions {
  stored: string;
  /** The row that holds `stored`. A new row replaces the field's text, unless that is unsaved. */
  row: object;
  limit: number;
  /** Stores the text, or throws. `base` is the fingerprint of what the typing started from. */
  write: (text: string, base: string) => void;
}

/** A field's text, saved after a pause, during long typing, on a flush and when the field goes. */
export function useAutosave({ stored, row, limit, write }: AutosaveOptions) {
  const library = useLibrary();
  const field = useId();
  const [text, setText] = useState(stored);
  const [state, setState] = useState<SaveState>('saved');
  const [seenRow, setSeenRow] = useState(row);
  // A flush may come before the last keystroke has rendered, so it cannot read state.
  const unsaved = useRef<{ typed: string; from: string }>(null);

  if (row !== seenRow) {
    setSeenRow(row);
    if (state === 'saved') setText(stored);
  }

  function change(typed: string) {
    unsaved.current = { typed, from: unsaved.current?.from ?? cleanText(text) };
    setText(typed);
    setState(countCharacters(typed) > limit ? 'tooLong' : 'typing');
  }

  function save() {
    if (!unsaved.current || countCharacters(unsaved.current.typed) > limit) return;
    const { typed, from } = unsaved.current;
    const clean = cleanText(typed);
    try {
      if (clean !== from) write(clean, fingerprint(from));
    } catch {
      setState('failed');
      return;
    }
    unsaved.current = null;
    setText(clean === from ? stored : clean);
    setState('saved');
  }

  function replace(whole: string) {
    change(whole);
    save();
  }

  const saveLatest = useEffectEvent(save);
  const typing = state === 'typing';

  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(() => saveLatest(), AFTER_LAST_KEY_MS);
    return () => clearTimeout(timer);
  }, [typing, text]);

  useEffect(() => {
    if (!typing) return;
    const timer = setInterval(() => saveLatest(), WHILE_TYPING_MS);
    return () => clearInterval(timer);
  }, [typing]);

  useEffect(() => library.onFlush(() => saveLatest()), [library]);
  useEffect(() => () => saveLatest(), []);
  useEffect(() => (state === 'saved' ? undefined : markUnsaved(field, state)), [field, state]);

  return { text, state, limit, change, save, replace };
}

export type Autosave = ReturnType<typeof useAutosave>;
