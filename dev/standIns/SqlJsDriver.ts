import type { SqlJsStatic } from 'sql.js';

import type {
  SqliteConnection,
  SqliteDriver,
  SqlValue,
} from '../../src/services/services';

export interface DatabaseFileStorage {
  load(fileName: string): Promise<Uint8Array | undefined>;
  save(fileName: string, bytes: Uint8Array): Promise<void>;
  remove(fileName: string): Promise<void>;
}

export class MemoryFileStorage implements DatabaseFileStorage {
  readonly files = new Map<string, Uint8Array>();

  async load(fileName: string): Promise<Uint8Array | undefined> {
    return this.files.get(fileName);
  }

  async save(fileName: string, bytes: Uint8Array): Promise<void> {
    this.files.set(fileName, bytes);
  }

  async remove(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }
}

/** SQLite compiled to WebAssembly. A commit resolves once `storage` has the file. */
export class SqlJsDriver implements SqliteDriver {
  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly storage: DatabaseFileStorage = new MemoryFileStorage(),
  ) {}

  async openDatabase(fileName: string): Promise<SqliteConnection> {
    // sql.js writes into the array that it is given, hence the copy.
    const bytes = (await this.storage.load(fileName))?.slice();
    const database = new this.sqlJs.Database(bytes);
    return {
      execute: async (statement, parameters) => {
        const [result] = database.exec(statement, parameters);
        if (statement === 'commit') {
          await this.storage.save(fileName, database.export());
        }
        return (result?.values ?? []) as SqlValue[][];
      },
      close: async () => database.close(),
    };
  }

  deleteDatabase(fileName: string): Promise<void> {
    return this.storage.remove(fileName);
  }
}
