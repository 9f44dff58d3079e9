import { z } from 'zod';

/** Options of a route that needs no token. Strangers may send only small bodies. */
export const OPEN_TO_ALL = { config: { public: true }, bodyLimit: 16 * 1024 };

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
