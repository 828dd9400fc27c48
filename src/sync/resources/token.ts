import { refreshToken } from '../../api/authApi';
import type { SyncResource } from '../engine/syncResource';

export const tokenResource: SyncResource = {
  name: 'token',
  async refresh({ apiClient, token }) {
    if (token.isRefreshDue()) {
      await token.replaceValue((await refreshToken(apiClient)).token);
    }
  },
};
