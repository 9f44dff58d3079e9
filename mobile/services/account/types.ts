import type { PlatformAttempt, PlatformRequest, Provider } from '@tertius/core/schemas';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Where several copies of the app share the storage, as browser tabs do: hears their writes. */
  watch?(listener: () => void): void;
}

export type PlatformProof = Omit<PlatformRequest, 'timeZone'>;

/** How this kind of device gets an identity token from a provider. */
export interface PlatformSignIn {
  providers: Provider[];
  returnTo(): string;
  /** Null if the user backed out, or if the answer will come through `takeReturnedProof`. */
  prove(provider: Provider, attempt: PlatformAttempt): Promise<PlatformProof | null>;
  /** The answer that the app was reopened with, once. */
  takeReturnedProof(): PlatformProof | null;
}
