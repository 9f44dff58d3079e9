import type { SermonDoc, ThreadDoc } from '../schemas';

function overlay<Row extends { id: string }>(stored: Row[] = [], pulled: Row[]): Row[] {
  return [...new Map([...stored, ...pulled].map((row) => [row.id, row])).values()];
}

/** Lays the rows that a pull brought over the device's copy of the sermon. */
export function mergeSermonRows(stored: SermonDoc | null, pulled: SermonDoc): SermonDoc {
  return {
    sermon: pulled.sermon,
    sections: overlay(stored?.sections, pulled.sections),
    outline: overlay(stored?.outline, pulled.outline),
  };
}

export function mergeThreadRows(stored: ThreadDoc | null, pulled: ThreadDoc): ThreadDoc {
  const messages = overlay(stored?.messages, pulled.messages);
  messages.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return { thread: pulled.thread, messages };
}
