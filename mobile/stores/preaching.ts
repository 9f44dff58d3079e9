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

const AT_THE_TOP = { sectionId: null, scrolled: 0, runningSince: null, bankedMs: 0 };
/** Saturday's rehearsal must not leave its place and timer for Sunday. */
const ABANDONED_AFTER_MS = 2 * 60 * 60_000;

export const useDelivery = create<Delivery>()(
  persist((): Delivery => ({ ...AT_THE_TOP, sermonId: null, touchedAt: 0, isOpen: false }), {
    name: 'delivery',
    storage: preferenceStorage(),
  }),
);
resetOnSignOut(useDelivery);

const update = (fields: Partial<Delivery>) =>
  void useDelivery.setState({ ...fields, touchedAt: Date.now() });

export function elapsedMs(
  { runningSince, bankedMs }: Pick<Delivery, 'runningSince' | 'bankedMs'>,
  now: number,
) {
  return bankedMs + Math.max(0, now - (runningSince ?? now));
}

const isRecent = ({ touchedAt }: Delivery) => Date.now() - touchedAt < ABANDONED_AFTER_MS;

/** The sermon that was on screen in the preaching view when the app was last killed, if recent. */
export function getInterruptedSermonId() {
  const last = useDelivery.getState();
  return last.isOpen && isRecent(last) ? last.sermonId : null;
}

export const delivery = {
  /** Carries on from where this sermon was left, if that was recently. */
  open: (sermonId: string) => {
    const last = useDelivery.getState();
    const resumes = last.sermonId === sermonId && isRecent(last);
    update({ ...(resumes ? {} : AT_THE_TOP), sermonId, isOpen: true });
  },

  close: () => update({ isOpen: false }),

  /** The first turn of the page starts a timer that the preacher forgot. */
  turnTo: (sectionId: string) => {
    const { runningSince, bankedMs } = useDelivery.getState();
    update({
      sectionId,
      scrolled: 0,
      runningSince: runningSince ?? (bankedMs === 0 ? Date.now() : null),
    });
  },

  scrollTo: (scrolled: number) => update({ scrolled }),

  toggleTimer: () => {
    const timer = useDelivery.getState();
    const now = Date.now();
    update({
      bankedMs: elapsedMs(timer, now),
      runningSince: timer.runningSince === null ? now : null,
    });
  },

  restart: () => update(AT_THE_TOP),

  finish: () => update({ sermonId: null }),
};
