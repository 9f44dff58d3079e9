/** A phone app has no page to close and no browser history, so there is nothing more to guard. */
export const guardPage: (hold: (proceed: () => void) => void) => (() => void) | undefined = () =>
  undefined;
