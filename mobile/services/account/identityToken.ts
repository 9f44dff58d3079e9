/** Reads the address that the server's callback sent the browser to. It is empty after Cancel. */
export function identityTokenIn(url: string): string | null {
  return new URLSearchParams(new URL(url).hash.slice(1)).get('id_token');
}
