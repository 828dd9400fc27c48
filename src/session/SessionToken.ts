import { jwtDecode } from 'jwt-decode';

import { type ApiClient, setBearerToken } from '../api/apiClient';
import type { ServerClock } from '../api/ServerClock';
import type { TokenStore } from '../services/services';

/** A token lasts 30 days, so this refreshes it daily. */
const MIN_REMAINING_LIFETIME_MS = 29 * 24 * 60 * 60 * 1000;

interface TokenClaims {
  sub: string;
  exp: number;
}

export function getTokenSubject(token: string): string {
  return jwtDecode<TokenClaims>(token).sub;
}

/** The bearer token of one session's API client. */
export class SessionToken {
  private expiryTime = 0;

  constructor(
    value: string,
    private readonly apiClient: ApiClient,
    private readonly tokenStore: TokenStore,
    private readonly clock: ServerClock,
  ) {
    this.applyValue(value);
  }

  hasExpired(): boolean {
    return this.clock.getTime() >= this.expiryTime;
  }

  isRefreshDue(): boolean {
    return this.expiryTime - this.clock.getTime() < MIN_REMAINING_LIFETIME_MS;
  }

  async replaceValue(value: string): Promise<void> {
    this.applyValue(value);
    await this.tokenStore.setToken(value);
  }

  private applyValue(value: string): void {
    this.expiryTime = jwtDecode<TokenClaims>(value).exp * 1000;
    setBearerToken(this.apiClient, value);
  }
}
