import type { Driver } from './driver';
import type { UserName } from './shops';

/** A walk through some screens. It starts on Home, or on the sign-in screen when `user` is null. */
export interface Scene {
  name: string;
  user: UserName | null;
  run(app: Driver): Promise<void>;
}
