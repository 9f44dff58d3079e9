const wanted = new Set<string>();

/** Asks the sermon's chat to start drafting as it opens. */
export function requestFirstDraft(sermonId: string): void {
  wanted.add(sermonId);
}

/** True once for each request, so a screen that mounts twice still spends one. */
export function takeFirstDraft(sermonId: string): boolean {
  return wanted.delete(sermonId);
}
