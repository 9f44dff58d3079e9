export { ApiError, messageOf } from './ApiError';
export type { Api } from './types';
