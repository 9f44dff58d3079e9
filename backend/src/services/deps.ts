import type { Config } from '../config';
import type { Database } from '../models/database';
import type { IdentityProviders } from './accounts/identity';
import type { Mailer } from './accounts/mailer';
import type { LanguageModel } from './writing/languageModel';

export interface Clock {
  now(): Date;
}

/** Everything outside the process that the server relies on. An entry point supplies it. */
export interface Deps {
  db: Database;
  config: Config;
  model: LanguageModel;
  mailer: Mailer;
  identity: IdentityProviders;
  clock: Clock;
}
