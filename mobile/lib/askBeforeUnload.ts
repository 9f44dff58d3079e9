/** A phone app has no page to close or reload, so there is nothing to ask. */
export const askBeforeUnload = (): (() => void) | undefined => undefined;
