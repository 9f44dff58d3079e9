import { existsSync } from 'node:fs';

/** Adds the settings in `.env`, if there is one. Those already in the environment win. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}
