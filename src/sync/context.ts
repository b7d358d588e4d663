import type { Database } from '../database/types';
import type { Role } from '../domain';
import type { FileStore } from '../services/files';
import type { BooksPublisher } from './booksState';
import type { Clock } from './clock';
import type { Outbox } from './outbox/outbox';
import type { ProfileCache } from './profileCache';
import type { ProvisionalNumbers } from './provisionalNumbers';
import type { Replica } from './replica';
import type { Scheduler } from '../services/scheduler';
import type { Transport } from './transport';

/** The parts of one open set of books that saving, pushing and pulling share. */
export interface BooksContext {
  userId: string;
  role: Role;
  /** For reads. Writes go through `replica`. */
  database: Database;
  outbox: Outbox;
  replica: Replica;
  profileCache: ProfileCache;
  provisionalNumbers: ProvisionalNumbers;
  publisher: BooksPublisher;
  transport: Transport;
  clock: Clock;
  scheduler: Scheduler;
  files: FileStore;
  logError(error: unknown): void;
}
