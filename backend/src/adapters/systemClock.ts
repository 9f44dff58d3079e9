import type { Clock } from '../services/deps';

export const systemClock: Clock = { now: () => new Date() };
