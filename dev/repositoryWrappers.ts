import type { VariationId } from '../src/domain/variation';
import type { AppServices } from '../src/services/AppServices';
import type { GameRepository } from '../src/storage/GameRepository';
import { MIGRATIONS, NewerSchemaError } from '../src/storage/migrations';

type CreateOverrides = (repository: GameRepository) => Partial<GameRepository>;

function wrapRepository(services: AppServices, createOverrides: CreateOverrides): AppServices {
  return {
    ...services,
    async openGameRepository() {
      const repository = await services.openGameRepository();
      return { ...repository, ...createOverrides(repository) };
    },
  };
}

/** Logs "commit <changes as JSON>" after each autosave has committed. */
export function addCommitLog(services: AppServices): AppServices {
  return wrapRepository(services, (repository) => ({
    async saveChanges(changes, updatedAt) {
      await repository.saveChanges(changes, updatedAt);
      console.info(`commit ${JSON.stringify(changes)}`);
    },
  }));
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Injected repository fault'));
}

const FAULTS: Record<string, CreateOverrides> = {
  open: () => ({ getActiveGame: rejectCall }),
  newerSchema: () => ({
    getActiveGame: () =>
      Promise.reject(new NewerSchemaError(MIGRATIONS.length + 1, MIGRATIONS.length)),
  }),
  write: () => ({ saveChanges: rejectCall }),
  read: () => ({ listFinishedGames: rejectCall }),
  slowRead: () => ({ listFinishedGames: () => new Promise(() => undefined) }),
  // Past games throws while it renders a game of an unknown variation.
  render: (repository) => ({
    async listFinishedGames(limit, cursor) {
      const games = await repository.listFinishedGames(limit, cursor);
      return games.map((game) => ({ ...game, variationId: 'unknown' as VariationId }));
    },
  }),
};

/** Injects the failure `faultName`, which makes the matching error state reachable. */
export function addFault(services: AppServices, faultName: string): AppServices {
  const createOverrides = FAULTS[faultName];
  if (!createOverrides) {
    throw new Error(`fault "${faultName}" is not one of ${Object.keys(FAULTS).join(', ')}`);
  }
  return wrapRepository(services, createOverrides);
}
