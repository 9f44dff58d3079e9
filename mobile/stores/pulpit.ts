import { create } from 'zustand';

interface PulpitState {
  /** True while the preaching view is open. Banners, toasts, sync and sign-in prompts wait. */
  active: boolean;
}

export const usePulpit = create<PulpitState>(() => ({ active: false }));
