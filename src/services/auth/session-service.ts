import {
  isSessionFailure,
  toApiFailure,
  type ApiFailure,
} from '@crewlight/client-core/api/api-failure';
import {
  api,
  type Credentials,
  type Session,
} from '@crewlight/client-core/api/generated-api';
import { outboxCleared } from '@crewlight/client-core/chat/outbox-slice';
import {
  rememberChanged,
  selectIsRememberEnabled,
  selectPreviousUserId,
  selectSession,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from '../../redux/session-slice';
import type { AppStore } from '../../redux/store';
import type { AppServices } from '../app-services';
import { requestToken, revokeToken } from './auth-requests';
import { createCredentialStorage } from './credential-storage';

interface SessionListener {
  /** Called after a sign-in, and at launch for a remembered session. */
  onStarted?(session: Session): void;
  /** Awaited while the session and its token are still set. */
  onEnding?(reason: SessionEndReason): Promise<void> | void;
  /** Called after the cached company data is wiped. */
  onEnded?(reason: SessionEndReason): void;
}

export interface SessionService {
  getSession: () => Session | null;
  getToken: () => string | null;
  /** The password is empty after the server has refused it. */
  getSavedCredentials: () => Credentials | null;
  /** Returns the function that removes `listener`. */
  addListener: (listener: SessionListener) => () => void;
  /** Resumes a remembered session without a request. Requires a rehydrated store. */
  restoreSession: () => Promise<void>;
  /** Signs a restored session in with the saved password, unless it has a token already. */
  ensureToken: () => Promise<void>;
  signIn: (
    credentials: Credentials,
    isRememberEnabled: boolean,
  ) => Promise<void>;
  /** Succeeds offline too. */
  signOut: () => Promise<void>;
  handleSessionFailure: (failure: ApiFailure) => void;
  setRememberEnabled: (isEnabled: boolean) => Promise<void>;
  /** Records a password change that the server has accepted. */
  updatePassword: (password: string) => Promise<void>;
}

interface SessionServiceOptions {
  services: AppServices;
  store: AppStore;
  flushStore: () => Promise<void>;
}

export function createSessionService({
  services,
  store,
  flushStore,
}: SessionServiceOptions): SessionService {
  const { serverUrl, crashReporter } = services;
  const credentialStorage = createCredentialStorage(services);
  const listeners = new Set<SessionListener>();
  let token: string | null = null;
  // Held in memory so that Settings can turn Remember me on without asking for the password.
  let credentials: Credentials | null = null;
  let pendingSignIn: Promise<void> | null = null;
  let pendingEnd: Promise<void> | null = null;

  function getSession(): Session | null {
    return selectSession(store.getState());
  }

  async function persistSession(): Promise<void> {
    const isRememberEnabled = selectIsRememberEnabled(store.getState());
    await Promise.all([
      credentialStorage.saveCredentials(isRememberEnabled ? credentials : null),
      flushStore(),
    ]);
  }

  function wipeSessionState(reason: SessionEndReason | null): void {
    store.dispatch(sessionEnded(reason));
    store.dispatch(api.util.resetApiState());
    // Only a sign-out asks the user before it deletes their unsent text.
    if (reason === 'signOut') {
      store.dispatch(outboxCleared());
    }
  }

  function notifyStarted(session: Session): void {
    listeners.forEach(listener => listener.onStarted?.(session));
  }

  async function notifyEnding(reason: SessionEndReason): Promise<void> {
    for (const listener of listeners) {
      try {
        await listener.onEnding?.(reason);
      } catch (error) {
        crashReporter.recordError(error);
      }
    }
  }

  async function clearSession(reason: SessionEndReason): Promise<void> {
    await notifyEnding(reason);
    if (reason === 'signOut' && token) {
      revokeToken(serverUrl, token).catch(crashReporter.recordError);
    }
    if (reason === 'unauthorized' && credentials) {
      credentials = { login: credentials.login, password: '' };
    }
    await persistSession();
    token = null;
    credentials = null;
    wipeSessionState(reason);
    listeners.forEach(listener => listener.onEnded?.(reason));
    await flushStore();
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    if (getSession()) {
      pendingEnd ??= clearSession(reason).finally(() => {
        pendingEnd = null;
      });
    }
    await pendingEnd;
  }

  function handleSessionFailure({ code }: ApiFailure): void {
    endSession(
      code === 'companySuspended' ? 'suspended' : 'unauthorized',
    ).catch(crashReporter.recordError);
  }

  async function signInRestoredSession(
    savedCredentials: Credentials,
  ): Promise<void> {
    // The user can sign out while the request is in flight.
    const isCurrent = () => credentials === savedCredentials;
    try {
      const { token: newToken, ...session } = await requestToken(
        serverUrl,
        savedCredentials,
      );
      if (isCurrent()) {
        token = newToken;
        store.dispatch(sessionStarted(session));
      }
    } catch (error) {
      const failure = toApiFailure(error);
      if (isCurrent() && isSessionFailure(failure)) {
        handleSessionFailure(failure);
      }
      throw error;
    }
  }

  return {
    getSession,
    getToken: () => token,
    getSavedCredentials: credentialStorage.getCredentials,
    signOut: () => endSession('signOut'),
    handleSessionFailure,

    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async restoreSession() {
      const savedCredentials = await credentialStorage.loadCredentials();
      const session = getSession();
      if (
        savedCredentials?.password &&
        savedCredentials.login === session?.user.login
      ) {
        credentials = savedCredentials;
        notifyStarted(session);
      } else {
        wipeSessionState(null);
        await flushStore();
      }
    },

    async ensureToken() {
      if (credentials && !token) {
        pendingSignIn ??= signInRestoredSession(credentials).finally(() => {
          pendingSignIn = null;
        });
        await pendingSignIn;
      }
    },

    async signIn(input, isRememberEnabled) {
      const { token: newToken, ...session } = await requestToken(
        serverUrl,
        input,
      );
      if (session.user.id !== selectPreviousUserId(store.getState())) {
        store.dispatch(outboxCleared());
      }
      token = newToken;
      credentials = { login: session.user.login, password: input.password };
      store.dispatch(rememberChanged(isRememberEnabled));
      store.dispatch(sessionStarted(session));
      notifyStarted(session);
      await persistSession();
    },

    async setRememberEnabled(isEnabled) {
      store.dispatch(rememberChanged(isEnabled));
      await persistSession();
    },

    async updatePassword(password) {
      if (credentials) {
        credentials = { login: credentials.login, password };
        await persistSession();
      }
    },
  };
}
