import { createStore } from 'zustand';

export interface DraftState {
  text: string;
  /** Whether `text` is in SQLite. */
  status: 'saving' | 'saved' | 'failed';
}

type WriteText = (text: string, baseText: string) => Promise<void>;

/** The text typed into a note field. It is shown in place of the stored text until `release`. */
export class NoteDraft {
  readonly store = createStore<DraftState | null>(() => null);
  /** The stored text that the draft derives from. */
  private baseText = '';

  constructor(private readonly writeText: WriteText) {}

  changeText(text: string, storedText: string): void {
    if (this.store.getState() === null) {
      this.baseText = storedText;
    }
    this.store.setState({ text, status: 'saving' }, true);
  }

  /** Resolves with false if the write failed. */
  async save(): Promise<boolean> {
    const state = this.store.getState();
    if (state === null || state.status === 'saved') {
      return true;
    }
    const { baseText } = this;
    // Writes commit in order, so the next one derives from this text.
    this.baseText = state.text;
    try {
      await this.writeText(state.text, baseText);
      this.setStatus(state.text, 'saved');
      return true;
    } catch {
      this.baseText = baseText;
      this.setStatus(state.text, 'failed');
      return false;
    }
  }

  /** Saves the draft and then drops it, unless it has changed or the write failed. */
  async release(): Promise<void> {
    await this.save();
    if (this.store.getState()?.status === 'saved') {
      this.store.setState(null, true);
    }
  }

  private setStatus(text: string, status: DraftState['status']): void {
    if (this.store.getState()?.text === text) {
      this.store.setState({ text, status }, true);
    }
  }
}
