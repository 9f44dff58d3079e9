/** A model server's queue: the first few in line are served, and the rest wait their turn. */
export function createSlots(count: () => number) {
  const line: { serve?: () => void }[] = [];

  return {
    join() {
      const place: (typeof line)[number] = {};
      const mustWait = line.push(place) > count();
      return {
        waiting: mustWait ? new Promise<void>((resolve) => (place.serve = resolve)) : null,
        leave() {
          line.splice(line.indexOf(place), 1);
          line[count() - 1]?.serve?.();
        },
      };
    },
  };
}
