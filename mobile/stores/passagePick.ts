import { create } from 'zustand';
import { resetOnSignOut } from './session';

type OnPick = (reference: string) => void;

export const usePassagePick = create<{ onPick: OnPick | null }>(() => ({ onPick: null }));
resetOnSignOut(usePassagePick);

/** Call before opening the picker, which hands back the chosen reference as text. */
export function pickPassage(onPick: OnPick) {
  usePassagePick.setState({ onPick });
}
