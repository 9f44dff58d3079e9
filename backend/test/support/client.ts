import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@tertius/core/schemas';

export type Account = Awaited<ReturnType<typeof signUp>>;

/** Calls the API. A JSON answer comes parsed in `body`, and any other as a Buffer. */
export function caller(url: string, token?: string) {
  return async (method: string, path: string, body?: unknown, headers?: Record<string, string>) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof Uint8Array ? Buffer.from(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}

export async function signUp(
  url: string,
  details: { email?: string; password?: string; timeZone?: string } = {},
) {
  const { email = `${randomUUID()}@example.org`, password = randomUUID(), timeZone } = details;
  const answer = await caller(url)('POST', '/auth/signup', { email, password, timeZone });
  if (answer.status !== 200) throw new Error(`Sign-up failed: ${JSON.stringify(answer.body)}`);
  const { token, user } = sessionSchema.parse(answer.body);
  return { token, user, email, password, call: caller(url, token) };
}
