import type { Credentials, InverterAccount } from '@/api/InverterProvider';
import { ProviderError } from '@/api/ProviderError';

import { parseLoginToken } from './accountResponses';
import type { SungrowCredentials } from './credentials';
import { getCredentialsKey, parseCredentials } from './credentials';
import type { Envelope } from './envelope';
import { isTokenRejected } from './envelope';
import type { EndpointRequest, Gateway } from './gateway';

/** The login state of one set of credentials, shared by all of its sites. */
interface Session {
  credentials: SungrowCredentials;
  /** From the last login of this process. */
  token: string | null;
  pendingLogin: Promise<string> | null;
  /** Blocks further requests, since five wrong passwords lock the account. */
  loginRejection: ProviderError | null;
}

export interface SungrowClient {
  /**
   * For actions of the user only. Permits one login after a rejection, and
   * ignores a stored token, which is no proof that the password is right.
   */
  verifyCredentials(account: InverterAccount): Promise<void>;
  /** Logs in where necessary, and renews a rejected token once. */
  callEndpoint(
    account: InverterAccount,
    request: EndpointRequest,
  ): Promise<Envelope>;
}

function isAuthError(error: unknown): error is ProviderError {
  return error instanceof ProviderError && error.kind === 'auth';
}

export function createSungrowClient(gateway: Gateway): SungrowClient {
  const sessions = new Map<string, Session>();

  function getSession(credentials: Credentials): Session {
    const key = getCredentialsKey(credentials);
    const session = sessions.get(key) ?? {
      credentials: parseCredentials(credentials),
      token: null,
      pendingLogin: null,
      loginRejection: null,
    };
    sessions.set(key, session);
    return session;
  }

  async function sendLogin(session: Session): Promise<string> {
    const { credentials } = session;
    try {
      const envelope = await gateway.postRequest({
        credentials,
        endpoint: 'login',
        fields: {
          user_account: credentials.account,
          user_password: credentials.password,
        },
        priority: 'current',
      });
      session.token = parseLoginToken(envelope);
      return session.token;
    } catch (error) {
      if (isAuthError(error)) session.loginRejection = error;
      throw error;
    } finally {
      session.pendingLogin = null;
    }
  }

  async function obtainToken(session: Session): Promise<string> {
    if (session.loginRejection) throw session.loginRejection;
    if (session.token !== null) return session.token;
    session.pendingLogin ??= sendLogin(session);
    return session.pendingLogin;
  }

  function renewToken(session: Session, rejectedToken: string) {
    // A concurrent request can have renewed it already.
    if (session.token === rejectedToken) session.token = null;
    return obtainToken(session);
  }

  return {
    async verifyCredentials({ credentials }) {
      const session = getSession(credentials);
      session.loginRejection = null;
      await obtainToken(session);
    },

    async callEndpoint({ credentials, tokenStore }, request) {
      const session = getSession(credentials);
      if (session.loginRejection) throw session.loginRejection;
      const storedToken = await tokenStore.readToken();

      async function postWithToken(token: string) {
        if (token !== storedToken) await tokenStore.writeToken(token);
        return gateway.postRequest({
          ...request,
          credentials: session.credentials,
          token,
        });
      }

      const token =
        session.token ?? storedToken ?? (await obtainToken(session));
      try {
        const envelope = await postWithToken(token);
        if (!isTokenRejected(envelope)) return envelope;
      } catch (error) {
        // HTTP 401 without a result code can also mean an expired token.
        if (!isAuthError(error)) throw error;
      }
      return postWithToken(await renewToken(session, token));
    },
  };
}
