import { fileURLToPath } from 'node:url';
import { createChatCompletions } from './adapters/chatCompletions';
import { createIdentityProviders } from './adapters/openId';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { readConfig } from './config';
import { loadEnvFile } from './envFile';
import { connectDatabase } from './models/database';
import { serve } from './server';
import { exitOnStartupError } from './startupError';

loadEnvFile();

try {
  const config = readConfig(process.env);
  await serve(
    {
      config,
      db: connectDatabase(config.databaseUrl),
      model: createChatCompletions(config.ai),
      mailer: createSmtpMailer(config.mail),
      identity: createIdentityProviders(config.clientIds),
      clock: systemClock,
    },
    { webRoot: fileURLToPath(new URL('../../mobile/dist', import.meta.url)) },
  );
} catch (error) {
  exitOnStartupError(error);
}
