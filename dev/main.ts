import { networkInterfaces } from 'node:os';
import { createChatCompletions } from '../backend/src/adapters/chatCompletions';
import { createIdentityProviders } from '../backend/src/adapters/openId';
import { systemClock } from '../backend/src/adapters/systemClock';
import { readConfig } from '../backend/src/config';
import { loadEnvFile } from '../backend/src/envFile';
import { connectDatabase } from '../backend/src/models/database';
import { serve } from '../backend/src/server';
import { exitOnStartupError, StartupError } from '../backend/src/startupError';
import { ensureDevDatabase } from './database';
import { startExpo } from './expo';
import { startIdentityProvider } from './identityProvider';
import { printingMailer } from './mailer';
import { createSampleModel } from './model/sampleModel';
import { STAND_IN_SETTINGS } from './settings';

const EXPO_PORT = 8081;
/** Slow enough to watch a draft form. */
const SAMPLE_PACE = { firstTokenMs: 300, tokensPerSecond: 200 };

loadEnvFile();

/** This computer's address on the local network. Without it, only this computer is served. */
const lanAddress = process.env.DEV_LAN_ADDRESS?.trim() || undefined;
const realModel = Boolean(process.env.AI_BASE_URL?.trim());
const hostname = lanAddress ?? 'localhost';

function checkLanAddress(address: string) {
  const own = Object.values(networkInterfaces()).flatMap((entries = []) =>
    entries
      .filter((entry) => entry.family === 'IPv4' && !entry.internal)
      .map((entry) => entry.address),
  );
  if (own.includes(address)) return;
  throw new StartupError(
    `DEV_LAN_ADDRESS is not valid. Give one of this computer's addresses: ${own.join(', ')}.`,
  );
}

try {
  if (lanAddress) checkLanAddress(lanAddress);
  const config = readConfig({
    LOG_LEVEL: 'warn',
    SHUTDOWN_GRACE_SECONDS: '0',
    ...process.env,
    ...STAND_IN_SETTINGS.mail,
    ...(!realModel && STAND_IN_SETTINGS.model),
    DATABASE_URL: await ensureDevDatabase(),
    HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
    PORT: '4000',
    PUBLIC_URL: `http://${hostname}:4000`,
    CORS_ORIGINS: [hostname, 'localhost', '127.0.0.1']
      .map((name) => `http://${name}:${EXPO_PORT}`)
      .join(),
  });
  const localIdentity = await startIdentityProvider(lanAddress);
  await serve({
    config,
    db: connectDatabase(config.databaseUrl),
    model: realModel ? createChatCompletions(config.ai) : createSampleModel({ pace: SAMPLE_PACE }),
    mailer: printingMailer,
    identity: { google: localIdentity.provider, ...createIdentityProviders(config.clientIds) },
    clock: systemClock,
  });
  console.log(
    [
      `Tertius   http://${hostname}:${EXPO_PORT}`,
      `API       ${config.publicUrl}`,
      `Drafts    ${realModel ? config.ai.model : 'sample text (set AI_BASE_URL and AI_MODEL for a real model)'}`,
      'Mail      printed here\n',
    ].join('\n'),
  );
  startExpo({ port: EXPO_PORT, lan: Boolean(lanAddress) });
} catch (error) {
  exitOnStartupError(error);
}
