import type { LiveText } from '@/stores/replies';

const STEP_MS = 80;
const STEP_CHARACTERS = 400;

/**
 * Shows a reply in small, even steps. Sections are written side by side, so thousands of words can
 * arrive at once, and drawing them in one go would freeze the Stop button.
 */
export function createReveal(initial: string, show: (live: LiveText) => void) {
  let latest: LiveText = { text: initial };
  let length = initial.length;
  let waiting = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function step() {
    timer = waiting ? setTimeout(step, STEP_MS) : undefined;
    if (!waiting) return;
    const wordEnd = latest.text.indexOf(' ', length + STEP_CHARACTERS);
    waiting = wordEnd !== -1;
    length = waiting ? wordEnd : latest.text.length;
    show({ ...latest, text: latest.text.slice(0, length) });
  }

  show(latest);
  return {
    update(change: Partial<LiveText>) {
      latest = { ...latest, ...change };
      waiting = true;
      if (timer === undefined) step();
    },
    finish() {
      clearTimeout(timer);
      return { all: latest.text, shown: latest.text.slice(0, length) };
    },
  };
}
