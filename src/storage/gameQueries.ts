import {
  EMPTY_CELL,
  MIN_SEAT_COUNT,
  ROWS,
  type FinishedGame,
  type Focus,
  type Game,
  type KeypadMode,
  type Seat,
} from '../domain/game';
import type { VariationId } from '../domain/variation';
import type { PageCursor } from './GameRepository';
import type { SqlDatabase } from './SqlDatabase';

interface GameRecord {
  id: string;
  variationId: VariationId;
  createdAt: string;
  finishedAt: string | null;
  firstDealerPosition: number;
  focusRow: number | null;
  focusSeat: number | null;
  isAppending: 0 | 1;
  keypadMode: KeypadMode;
  seatsJson: string;
  cellsJson: string;
}

type FinishedGameRecord = GameRecord & { finishedAt: string };

interface CellRecord {
  seatId: string;
  row: number;
  points: number | null;
  isWinner: 0 | 1;
}

// Seats and cells are aggregated as JSON, so a page of whole games is one query.
const SELECT_GAMES = `
  SELECT
    Game.*,
    (
      SELECT json_group_array(
        json_object('id', id, 'position', position, 'name', name, 'buyCount', buyCount)
      )
      FROM Seat WHERE gameId = Game.id
    ) AS seatsJson,
    (
      SELECT json_group_array(
        json_object('seatId', seatId, 'row', row, 'points', points, 'isWinner', isWinner)
      )
      FROM Cell WHERE gameId = Game.id
    ) AS cellsJson
  FROM Game`;

export async function selectActiveGame(database: SqlDatabase): Promise<Game | null> {
  const [record] = await database.getAllAsync<GameRecord>(
    `${SELECT_GAMES} WHERE status = 'active'`,
    [],
  );
  return record ? parseGame(record) : null;
}

export async function selectFinishedGames(
  database: SqlDatabase,
  limit: number,
  cursor?: PageCursor,
): Promise<FinishedGame[]> {
  const records = await database.getAllAsync<FinishedGameRecord>(
    `${SELECT_GAMES}
     WHERE status = 'finished' ${cursor ? 'AND (finishedAt, id) < (?, ?)' : ''}
     ORDER BY finishedAt DESC, id DESC
     LIMIT ?`,
    cursor ? [cursor.finishedAt, cursor.id, limit] : [limit],
  );
  return records.map((record) => ({ ...parseGame(record), finishedAt: record.finishedAt }));
}

function parseGame(record: GameRecord): Game {
  const seats = parseSeats(record);
  const cellRecords: CellRecord[] = JSON.parse(record.cellsJson);

  // A cell has no record until its first edit.
  const rows = ROWS.map((row) =>
    seats.map((seat) => {
      const cell = cellRecords.find((other) => other.row === row && other.seatId === seat.id);
      return cell ? { points: cell.points, isWinner: cell.isWinner === 1 } : EMPTY_CELL;
    }),
  );

  return {
    id: record.id,
    variationId: record.variationId,
    createdAt: record.createdAt,
    finishedAt: record.finishedAt,
    firstDealerPosition: record.firstDealerPosition,
    seats,
    rows,
    focus: parseFocus(record),
    undoSteps: [],
  };
}

/** Also checks the one seat invariant that spans records, which the schema cannot express. */
function parseSeats(record: GameRecord): Seat[] {
  const seats: Seat[] = JSON.parse(record.seatsJson);
  seats.sort((first, second) => first.position - second.position);
  if (seats.length < MIN_SEAT_COUNT || seats.some((seat, index) => seat.position !== index)) {
    const positions = seats.map((seat) => seat.position).join(', ');
    throw new Error(`Game ${record.id} has invalid seat positions [${positions}]`);
  }
  return seats;
}

function parseFocus({ focusRow, focusSeat, isAppending, keypadMode }: GameRecord): Focus | null {
  if (focusRow === null || focusSeat === null) return null;
  return {
    row: focusRow,
    position: focusSeat,
    isAppending: isAppending === 1,
    keypadMode,
    countedCards: [],
  };
}
