export interface Identity {
  provider: string;
  /** The provider's stable user id. Unlike the email, it never changes or passes to another user. */
  subject: string;
  email: string;
}

/** Rejects with an ApiError whose code is `unauthorized` or `unavailable`. */
export type VerifyIdToken = (idToken: string) => Promise<Identity>;
