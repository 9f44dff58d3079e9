import { create } from 'zustand';

export type SaveState = 'saved' | 'typing' | 'tooLong' | 'failed';

/** The state of each text field whose text is not yet stored. */
export const useUnsaved = create<Record<string, SaveState>>(() => ({}));

/** Lists a field as unsaved, and returns the way to take it off the list. */
export function markUnsaved(field: string, state: SaveState) {
  useUnsaved.setState({ [field]: state });
  return () => useUnsaved.setState(({ [field]: _gone, ...others }) => others, true);
}

export function overallSaveState(fields: Record<string, SaveState>) {
  const states = Object.values(fields);
  if (states.length === 0) return 'saved';
  return states.every((state) => state === 'typing') ? 'typing' : 'failed';
}
