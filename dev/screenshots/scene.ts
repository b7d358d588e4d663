import type { Driver } from './driver';
import type { Emails, UserName } from './shops';

/** A walk through some screens. It starts on Home, or on the sign-in screen when `user` is null. */
export interface Scene {
  name: string;
  user: UserName | null;
  /** Matches the console errors that the scene causes on purpose. */
  expectedError?: RegExp;
  run(app: Driver, emails: Emails): Promise<void>;
}
