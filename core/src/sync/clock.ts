/**
 * Moves a device's time onto the server's clock, by how far the two differed when the request was
 * sent. Nothing may be dated in the future, or a fast clock would win every later contest.
 */
export function correctTime(at: string, sentAt: string | undefined, now: Date): string {
  const offset = sentAt === undefined ? 0 : now.getTime() - Date.parse(sentAt);
  return new Date(Math.max(0, Math.min(Date.parse(at) + offset, now.getTime()))).toISOString();
}
