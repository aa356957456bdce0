import type { FinishedGame, Game } from '../domain/game';
import type { GameChanges } from '../domain/gameChanges';

/** The sort key of the last game of the previous page. */
export type PageCursor = Pick<FinishedGame, 'finishedAt' | 'id'>;

/** Every write is atomic: when it rejects, the stored state is unchanged. */
export interface GameRepository {
  getActiveGame(): Promise<Game | null>;
  /** Returns up to `limit` games that sort after `cursor`, newest first. */
  listFinishedGames(limit: number, cursor?: PageCursor): Promise<FinishedGame[]>;
  /**
   * Stores `game`, which has no scores yet, as the active game. With `activeGameChanges`, it first
   * saves them and finishes that game at `game.createdAt`.
   */
  createGame(game: Game, activeGameChanges?: GameChanges): Promise<void>;
  saveChanges(changes: GameChanges, updatedAt: string): Promise<void>;
  /** Saves `changes`, clears the focus and marks the game as finished. */
  finishGame(changes: GameChanges, finishedAt: string): Promise<void>;
  /** Makes a finished game active again. Rejects while another game is active. */
  reopenGame(gameId: string, updatedAt: string): Promise<void>;
  deleteGame(gameId: string): Promise<void>;
  close(): Promise<void>;
}
