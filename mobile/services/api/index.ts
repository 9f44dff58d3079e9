export { ApiError, messageOf } from './ApiError';
export type { Api, ApiCalls, StreamHandlers } from './types';
