import type { Accounts } from './account/accounts';
import { createSessionKeeper, type SessionKeeper } from './account/sessionKeeper';
import type { TokenStorage } from './account/types';
import { createApi } from './api/createApi';
import type { Api, Transport } from './api/types';
import { clearExportedFiles } from './files';
import { wipeAccount } from './library/wipeAccount';

export interface Services {
  api: Api;
  accounts: Accounts;
  session: SessionKeeper;
}

interface Parts {
  transport: Transport;
  tokens: TokenStorage;
  createAccounts: (api: Api) => Accounts;
}

export function createServices({ transport, tokens, createAccounts }: Parts): Services {
  const session = createSessionKeeper(tokens, async (userId) => {
    await wipeAccount(userId);
    clearExportedFiles();
  });
  const api = createApi(transport, session);
  return { api, session, accounts: createAccounts(api) };
}
