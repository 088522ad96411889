import type { Registration, RegistrationInput } from '@ekimae/contract/member';
import { create } from 'zustand';

interface AuthDraftState {
  /** What the rider has typed in the registration, sign-in and reset forms. */
  draft: RegistrationInput;
  /** The validated form, which waits for its code. */
  registration: Registration | null;
  /** When the server will accept another request for a code. */
  resendAtMs: number;
}

/** In memory only, because it holds a password. */
export const useAuthDraftStore = create<AuthDraftState>(() => ({
  draft: { email: '', password: '', nickname: '', birthYear: '', consent: false },
  registration: null,
  resendAtMs: 0,
}));

export function updateAuthDraft(values: Partial<RegistrationInput>): void {
  useAuthDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...values } }));
}

export function clearAuthDraft(): void {
  useAuthDraftStore.setState(useAuthDraftStore.getInitialState());
}
