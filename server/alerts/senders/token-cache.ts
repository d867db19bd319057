export interface IssuedToken {
  token: string;
  lifetimeMs: number;
}

interface TokenCache {
  /** Concurrent calls share one call of `issueToken`. A failure is not cached. */
  getToken(): Promise<string>;
  /** Has no effect when `token` has been replaced already, so many refusals of one token cause one renewal. */
  discardToken(token: string): void;
}

/** Caches a provider credential. It reads the system clock, because the provider does. */
export function createTokenCache(issueToken: () => IssuedToken | Promise<IssuedToken>): TokenCache {
  let cached: { token: string; expiresAtMs: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function renewToken(): Promise<string> {
    const { token, lifetimeMs } = await issueToken();
    cached = { token, expiresAtMs: Date.now() + lifetimeMs };
    return token;
  }

  return {
    async getToken() {
      if (cached && Date.now() < cached.expiresAtMs) return cached.token;
      renewal ??= renewToken().finally(() => (renewal = undefined));
      return renewal;
    },
    discardToken(token) {
      if (cached?.token === token) cached = undefined;
    },
  };
}
