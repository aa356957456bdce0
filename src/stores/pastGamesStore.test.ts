import { createDevice } from '../../test/device';
import { createPastGamesStore, PAGE_SIZE } from './pastGamesStore';

async function createStoreWithGames(gameCount) {
  const device = createDevice();
  for (let index = 0; index < gameCount; index += 1) await device.storeGame({}, true);
  const { getState } = createPastGamesStore(await device.openRepository());
  return { device, getState };
}

it('loads one page at a time until the history ends', async () => {
  const { getState } = await createStoreWithGames(PAGE_SIZE + 3);

  await getState().loadNextPage();
  expect([getState().games.length, getState().status]).toEqual([PAGE_SIZE, 'partial']);

  await getState().loadNextPage();
  expect([getState().games.length, getState().status]).toEqual([PAGE_SIZE + 3, 'complete']);
});

it('ignores a request while a page is loading', async () => {
  const { getState } = await createStoreWithGames(2);

  await Promise.all([getState().loadNextPage(), getState().loadNextPage()]);

  expect(getState().games).toHaveLength(2);
});

it('keeps the loaded games when a later page fails', async () => {
  const { device, getState } = await createStoreWithGames(PAGE_SIZE + 1);
  await getState().loadNextPage();
  device.database.failStatement(0);

  await getState().loadNextPage();

  expect([getState().games.length, getState().status]).toEqual([PAGE_SIZE, 'failed']);
});

it('discards a page that arrives after a reset', async () => {
  const { getState } = await createStoreWithGames(2);
  const pendingPage = getState().loadNextPage();

  getState().reset();
  await pendingPage;

  expect(getState().games).toEqual([]);
});
