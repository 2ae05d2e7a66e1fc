import type { ApiError } from './apiErrors';
import type * as Http from '../api/generated/types.gen';

/** A recording: a `Blob` on the web, a file on the phone. */
export type AudioUpload = Blob | { uri: string; name: string; type: string };

export type UnauthorizedListener = (error: ApiError, refusedToken: string) => void;

/** The server's routes. Every request rejects with an `ApiError`. */
export interface Api {
  /** Sets the token that later requests carry. */
  setToken(token: string | null): void;
  /** Sets the listener that hears of every 401. */
  setUnauthorizedListener(listener: UnauthorizedListener): void;

  createAnonymousAccount(body: Http.AnonymousAccountRequest): Promise<Http.AuthResponse>;
  requestLink(body: Http.LinkRequest): Promise<void>;
  confirmLink(body: Http.LinkConfirmation): Promise<Http.AuthResponse>;
  signIn(body: Http.SignInRequest): Promise<Http.AuthResponse>;
  refreshToken(): Promise<Http.AuthResponse>;
  requestPasswordReset(body: Http.PasswordResetRequest): Promise<void>;
  confirmPasswordReset(body: Http.PasswordResetConfirmation): Promise<Http.AuthResponse>;
  deleteAccount(): Promise<void>;
  /** Deletes the account of `token`, unless it has an email. */
  deleteAnonymousAccount(token: string): Promise<void>;

  pushRecords(body: Http.PushRequest): Promise<Http.PushResponse>;
  /** A null `cursor` starts at the account's first record. */
  pullRecords(cursor: string | null): Promise<Http.PullResponse>;

  sortCapture(body: Http.SortRequest): Promise<Http.SortResponse>;
  suggestSteps(body: Http.StepsRequest): Promise<Http.StepsResponse>;
  createPlan(body: Http.PlanRequest): Promise<Http.DailyPlan>;
  transcribeAudio(audio: AudioUpload): Promise<Http.TranscriptionResponse>;
}
