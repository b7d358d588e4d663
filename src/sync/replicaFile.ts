import { migrateDatabase } from '../database';
import type { Role } from '../domain';
import type { DatabaseConnection, DatabaseProvider } from '../services/databases';
import type { KeyValueStorage } from '../services/storage';
import { getBooksStorage, type BooksId } from './storage';

const REPLICA_ROLE_KEY = 'replicaRole';

interface ReplicaFileDependencies {
  storage: KeyValueStorage;
  databases: DatabaseProvider;
}

const getDatabaseName = ({ userId, businessId }: BooksId) => `books-${userId}-${businessId}.db`;

export function deleteReplicaFile(databases: DatabaseProvider, booksId: BooksId): Promise<void> {
  return databases.delete(getDatabaseName(booksId));
}

/** Opens the replica. One that was built for another role holds other data, and is deleted first. */
export async function openReplicaFile(
  { storage, databases }: ReplicaFileDependencies,
  booksId: BooksId,
  role: Role,
): Promise<DatabaseConnection> {
  const booksStorage = getBooksStorage(storage, booksId);
  if ((await booksStorage.getItem(REPLICA_ROLE_KEY)) !== role) {
    await deleteReplicaFile(databases, booksId);
    await booksStorage.setItem(REPLICA_ROLE_KEY, role);
  }
  const connection = await databases.open(getDatabaseName(booksId));
  try {
    migrateDatabase(connection.writer);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
