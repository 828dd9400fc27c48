import { createStore } from 'zustand/vanilla';

interface ConnectivityState {
  /** What the operating system reports. */
  isConnected: boolean;
  /** Venue Wi-Fi often connects and then delivers nothing, or a login page. */
  areRequestsFailing: boolean;
}

export function isOffline(state: ConnectivityState): boolean {
  return !state.isConnected || state.areRequestsFailing;
}

export class Connectivity {
  readonly store = createStore<ConnectivityState>(() => ({
    isConnected: true,
    areRequestsFailing: false,
  }));

  setConnected(isConnected: boolean): void {
    if (isConnected !== this.store.getState().isConnected) {
      // Failures on the previous network say nothing about the next one.
      this.store.setState({ isConnected, areRequestsFailing: false });
    }
  }

  setRequestsFailing(areRequestsFailing: boolean): void {
    this.store.setState({ areRequestsFailing });
  }
}
