import { useMemo } from 'react';
import { useLibrary } from '@/hooks/library';
import { openStorage } from '@/services/storage/openStorage';
import { useUnsentTexts } from '@/stores/replies';

/** What is typed but not sent. It is stored with the account, so it survives leaving and restarts. */
export function useUnsentStore(key: string) {
  const userId = useLibrary().device.user.id;
  return useMemo(() => {
    const { values } = openStorage(userId);
    const name = `unsent:${key}`;
    return {
      read: () => useUnsentTexts.getState()[key] ?? values.getString(name) ?? '',
      /** Empties the field but keeps the stored copy, in case the app ends before the words arrive. */
      clearField: () => useUnsentTexts.setState({ [key]: '' }),
      write: (text: string) => {
        useUnsentTexts.setState({ [key]: text });
        try {
          if (text) values.set(name, text);
          else values.remove(name);
        } catch {
          // Full storage must not stop the typing: the words are on screen and can still be sent.
        }
      },
    };
  }, [userId, key]);
}

export function useUnsentText(key: string) {
  const { read, write } = useUnsentStore(key);
  return [useUnsentTexts(read), write] as const;
}
