import { create } from 'zustand';

const STORAGE_KEY = 'adminToken';

interface Session {
  adminToken: string | null;
  /** The server refused `adminToken`. The page stays mounted while a dialog asks for another. */
  isRejected: boolean;
}

export const useSession = create<Session>(() => ({
  adminToken:
    sessionStorage.getItem(STORAGE_KEY) ?? localStorage.getItem(STORAGE_KEY),
  isRejected: false,
}));

function removeStoredToken(): void {
  sessionStorage.removeItem(STORAGE_KEY);
  localStorage.removeItem(STORAGE_KEY);
}

export function startSession(adminToken: string, isPersistent: boolean): void {
  removeStoredToken();
  (isPersistent ? localStorage : sessionStorage).setItem(
    STORAGE_KEY,
    adminToken,
  );
  useSession.setState({ adminToken, isRejected: false });
}

export function endSession(): void {
  removeStoredToken();
  useSession.setState({ adminToken: null, isRejected: false });
}
