import { FIXTURE_MEMBER, FIXTURE_PASSWORD } from './memberFixture';

const TOKEN_LIFETIME_SECONDS = 3600;

/** Answers the REST calls of the real Firebase SDK, for one user, by replacing `fetch`. */
export class FakeAuthApi {
  /** Method names such as `signInWithCustomToken`, oldest first. */
  readonly calls: string[] = [];
  hasUser = true;

  constructor() {
    globalThis.fetch = async (url, options) => {
      const method = String(url).match(/(\w+)\?/)?.[1] ?? '';
      this.calls.push(method);
      const body = this.createResponseBody(method, String(options?.body));
      return { ok: !('error' in body), json: async () => body } as Response;
    };
  }

  private createResponseBody(method: string, requestBody: string): object {
    const { userId: localId, email } = FIXTURE_MEMBER;
    const [idToken, refreshToken] = [createIdToken(), 'refresh-token'];
    const tokens = { localId, idToken, refreshToken, expiresIn: TOKEN_LIFETIME_SECONDS };
    const createError = (message: string) => ({ error: { message } });

    switch (method) {
      case 'signInWithPassword':
        return this.hasUser && JSON.parse(requestBody).password === FIXTURE_PASSWORD
          ? tokens
          : createError('INVALID_LOGIN_CREDENTIALS');
      case 'signInWithCustomToken':
        return tokens;
      case 'lookup':
        return { users: [{ localId, email }] };
      case 'token':
        return this.hasUser
          ? { access_token: idToken, refresh_token: refreshToken, expires_in: tokens.expiresIn }
          : createError('USER_NOT_FOUND');
      case 'sendOobCode':
        return { email };
      default:
        throw new Error(`FakeAuthApi has no method "${method}".`);
    }
  }
}

function createIdToken(): string {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: FIXTURE_MEMBER.userId, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}
