import { use, useEffect, useState, type ReactNode } from 'react';
import { ServicesContext } from '@/hooks/useServices';
import { createHttpAccounts } from '@/services/account/accounts';
import { tokenStorage } from '@/services/account/tokenStorage';
import { createHttpTransport } from '@/services/api/httpTransport';
import { serverAddress } from '@/services/api/serverAddress';
import { createServices } from '@/services/createServices';

/** Gives the app the services that were handed in from above, or else the device's own. */
export function ServicesProvider({ children }: { children: ReactNode }) {
  const given = use(ServicesContext);
  const [services] = useState(
    () =>
      given ??
      createServices({
        transport: createHttpTransport(serverAddress()),
        tokens: tokenStorage,
        createAccounts: createHttpAccounts,
      }),
  );
  useEffect(() => services.session.restore(), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
