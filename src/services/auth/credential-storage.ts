import type { Credentials } from '@crewlight/client-core/api/generated-api';
import type { AppServices } from '../app-services';

const CREDENTIALS_KEY = 'credentials';

/**
 * Keeps the remembered login and password in secure storage. A Keystore failure
 * is reported and costs only Remember me: it must not block sign-in or sign-out.
 */
export function createCredentialStorage({
  secureStorage,
  crashReporter,
}: Pick<AppServices, 'secureStorage' | 'crashReporter'>) {
  let savedCredentials: Credentials | null = null;

  return {
    getCredentials: () => savedCredentials,

    async loadCredentials(): Promise<Credentials | null> {
      try {
        const json = await secureStorage.getItem(CREDENTIALS_KEY);
        savedCredentials = json ? (JSON.parse(json) as Credentials) : null;
      } catch (error) {
        crashReporter.recordError(error);
      }
      return savedCredentials;
    },

    /** Null removes the saved credentials. */
    async saveCredentials(credentials: Credentials | null): Promise<void> {
      savedCredentials = credentials;
      const write = credentials
        ? secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
        : secureStorage.removeItem(CREDENTIALS_KEY);
      await write.catch(crashReporter.recordError);
    },
  };
}
