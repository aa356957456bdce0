import { getItem } from '../domain/arrays';
import type { SqlDatabase } from './SqlDatabase';

const CREATE_SCHEMA = `
  CREATE TABLE Game (
    id TEXT PRIMARY KEY,
    variationId TEXT NOT NULL CHECK (variationId IN ('ec', 've', 'bo', 'pe', 'co', 'cl')),
    status TEXT NOT NULL CHECK (status IN ('active', 'finished')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    finishedAt TEXT,
    firstDealerPosition INTEGER NOT NULL CHECK (firstDealerPosition BETWEEN 0 AND 6),
    focusRow INTEGER CHECK (focusRow BETWEEN 1 AND 8),
    focusSeat INTEGER CHECK (focusSeat BETWEEN 0 AND 6),
    isAppending INTEGER NOT NULL DEFAULT 0 CHECK (isAppending IN (0, 1)),
    keypadMode TEXT NOT NULL DEFAULT 'digits' CHECK (keypadMode IN ('digits', 'cards')),
    CHECK ((status = 'finished') = (finishedAt IS NOT NULL)),
    CHECK ((focusRow IS NULL) = (focusSeat IS NULL))
  ) STRICT, WITHOUT ROWID;

  CREATE UNIQUE INDEX OneActiveGame ON Game (status) WHERE status = 'active';
  CREATE INDEX FinishedGamesByDate ON Game (finishedAt, id) WHERE status = 'finished';

  CREATE TABLE Seat (
    id TEXT NOT NULL,
    gameId TEXT NOT NULL REFERENCES Game (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 6),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 400),
    buyCount INTEGER NOT NULL CHECK (buyCount >= 0),
    PRIMARY KEY (gameId, id),
    UNIQUE (gameId, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Cell (
    id TEXT NOT NULL,
    gameId TEXT NOT NULL,
    seatId TEXT NOT NULL,
    row INTEGER NOT NULL CHECK (row BETWEEN 1 AND 8),
    points INTEGER,
    isWinner INTEGER NOT NULL CHECK (isWinner IN (0, 1)),
    PRIMARY KEY (gameId, seatId, row),
    FOREIGN KEY (gameId, seatId) REFERENCES Seat (gameId, id) ON DELETE CASCADE,
    CHECK (
      CASE
        WHEN isWinner = 0 THEN points BETWEEN 0 AND 999
        WHEN row = 8 THEN points IS -50
        ELSE points IS 0
      END
    )
  ) STRICT, WITHOUT ROWID;

  CREATE UNIQUE INDEX OneWinnerPerRow ON Cell (gameId, row) WHERE isWinner = 1;
`;

/** Entry N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_SCHEMA];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is above the supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const records = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = getItem(records, 0).user_version;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }

  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(getItem(migrations, version));
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
