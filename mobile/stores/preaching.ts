import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { preferenceStorage } from '@/lib/preferences';
import { resetOnSignOut } from './session';

export const PREACHING_THEMES = ['white', 'sepia', 'dark'] as const;

export type PreachingMode = 'outline' | 'manuscript';

interface PreachingLook {
  /** Null shows the outline if the sermon has a stored one, and otherwise the manuscript. */
  mode: PreachingMode | null;
  fontSize: number;
  /** Null follows the app's light or dark. */
  theme: (typeof PREACHING_THEMES)[number] | null;
}

export const usePreachingLook = create<PreachingLook>()(
  persist((): PreachingLook => ({ mode: null, fontSize: 24, theme: null }), {
    name: 'preachingLook',
    storage: preferenceStorage(),
  }),
);

/** The sermon being preached. Times are the clock's, so the timer runs on while the app is closed. */
interface Delivery {
  sermonId: string | null;
  sectionId: string | null;
  /** How far down the section the screen starts, from 0 to 1, which holds at any width. */
  scrolled: number;
  runningSince: number | null;
  /** Time on the timer before it last started. */
  bankedMs: number;
  touchedAt: number;
  /** Whether the preaching view is mounted. It is still true at launch if the app was killed. */
  isOpen: boolean;
}

const INITIAL_PROGRESS = { sectionId: null, scrolled: 0, runningSince: null, bankedMs: 0 };
/** Progress expires after this idle time, so a rehearsal's section and timer are not resumed. */
const IDLE_TIMEOUT_MS = 2 * 60 * 60_000;

export const useDelivery = create<Delivery>()(
  persist((): Delivery => ({ ...INITIAL_PROGRESS, sermonId: null, touchedAt: 0, isOpen: false }), {
    name: 'delivery',
    storage: preferenceStorage(),
  }),
);
resetOnSignOut(useDelivery);

const isRecent = ({ touchedAt }: Delivery) => Date.now() - touchedAt < IDLE_TIMEOUT_MS;

/** The stored state, with its section and timer reset if `touchedAt` has expired. */
function getCurrentState(): Delivery {
  const state = useDelivery.getState();
  return isRecent(state) ? state : { ...state, ...INITIAL_PROGRESS };
}

function updateState(fields: Partial<Delivery>) {
  useDelivery.setState({ ...getCurrentState(), ...fields, touchedAt: Date.now() });
}

export function elapsedMs(
  { runningSince, bankedMs }: Pick<Delivery, 'runningSince' | 'bankedMs'>,
  now: number,
) {
  return bankedMs + Math.max(0, now - (runningSince ?? now));
}

/** The sermon that was on screen in the preaching view when the app was last killed, if recent. */
export function getInterruptedSermonId() {
  const last = useDelivery.getState();
  return last.isOpen && isRecent(last) ? last.sermonId : null;
}

export const delivery = {
  /** Resumes the stored progress if it belongs to `sermonId` and has not expired. */
  open: (sermonId: string) => {
    const isSameSermon = useDelivery.getState().sermonId === sermonId;
    updateState({ ...(isSameSermon ? {} : INITIAL_PROGRESS), sermonId, isOpen: true });
  },

  close: () => updateState({ isOpen: false }),

  /** The first turn of the page starts a timer that the preacher forgot. */
  turnTo: (sectionId: string) => {
    const { runningSince, bankedMs } = getCurrentState();
    updateState({
      sectionId,
      scrolled: 0,
      runningSince: runningSince ?? (bankedMs === 0 ? Date.now() : null),
    });
  },

  scrollTo: (scrolled: number) => updateState({ scrolled }),

  toggleTimer: () => {
    const timer = getCurrentState();
    const now = Date.now();
    updateState({
      bankedMs: elapsedMs(timer, now),
      runningSince: timer.runningSince === null ? now : null,
    });
  },

  restart: () => updateState(INITIAL_PROGRESS),

  finish: () => updateState({ sermonId: null }),
};
