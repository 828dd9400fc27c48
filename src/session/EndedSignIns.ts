import { Mutex } from 'async-mutex';

import type { ApiClient } from '../api/apiClient';
import { hasErrorCode, hasErrorStatus } from '../api/ApiError';
import { revokeToken } from '../api/authApi';
import type { Services } from '../services/services';
import { getTokenSubject } from './SessionToken';
import { deleteUserData } from './userData';

const UNAUTHORIZED_STATUS = 401;

interface EndedSignIn {
  token: string;
  /** Whether the user's database is still on this phone. */
  hasData: boolean;
}

/**
 * Keeps the token of each session that has ended, until the server has revoked
 * it and for as long as the phone has data that deleting the account must erase.
 */
export class EndedSignIns {
  private readonly storageMutex = new Mutex();

  constructor(
    private readonly services: Services,
    private readonly apiClient: ApiClient,
  ) {}

  add(signIn: EndedSignIn): Promise<void> {
    return this.updateStored(signIns => [...signIns, signIn]);
  }

  /** A new session of `authSubject` is responsible for its data from now on. */
  releaseData(authSubject: string): Promise<void> {
    return this.updateStored(signIns =>
      signIns.map(({ token, hasData }) => ({
        token,
        hasData: hasData && getTokenSubject(token) !== authSubject,
      })),
    );
  }

  /** Never rejects: what fails stays stored for the next call. */
  async reportAll(): Promise<void> {
    try {
      for (const signIn of await this.readStored()) {
        await this.report(signIn);
      }
    } catch {}
  }

  private async report({ token, hasData }: EndedSignIn): Promise<void> {
    try {
      await revokeToken(this.apiClient, token);
      if (hasData) {
        return;
      }
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) {
        await deleteUserData(this.services, getTokenSubject(token));
      } else if (!hasErrorStatus(error, UNAUTHORIZED_STATUS)) {
        throw error;
      }
    }
    await this.updateStored(signIns =>
      signIns.filter(signIn => signIn.token !== token),
    );
  }

  private async readStored(): Promise<EndedSignIn[]> {
    const json = await this.services.endedTokenStore.getToken();
    return JSON.parse(json ?? '[]') as EndedSignIn[];
  }

  private updateStored(
    update: (signIns: EndedSignIn[]) => EndedSignIn[],
  ): Promise<void> {
    const { endedTokenStore } = this.services;
    return this.storageMutex.runExclusive(async () => {
      const signIns = update(await this.readStored());
      await (signIns.length > 0
        ? endedTokenStore.setToken(JSON.stringify(signIns))
        : endedTokenStore.clearToken());
    });
  }
}
