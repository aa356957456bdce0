import { getButton, pressButtons, swipeLeft, waitForTapGuard } from '../../e2e/support/actions.mjs';

// A scene has the dev entry's `options` and the `steps` from Home. A step is a button's label or a
// function of the page.

function pressMatching(pattern, role = 'button') {
  return (page) => page.getByRole(role, { name: pattern }).first().click();
}

function scrollTo(text) {
  return (page) =>
    page
      .getByRole('heading', { name: text, exact: true })
      .evaluate((element) => element.scrollIntoView());
}

/** Returns the scenes by name, with labels from the translation `catalog`. */
export function createScenes(catalog) {
  const { common, entry, errors, game, home, newGame, pastGames, results, rules, sheet } = catalog;
  const scoreRound = (row) => sheet.scoreRound.replace('{{row}}', row);
  const nameField = (page, number) => page.getByLabel(game.nameField.replace('{{number}}', number));
  const typeName = (page) => nameField(page, 1).fill('María Fernanda de los Ángeles');
  const findPastGame = (page, country) => page.getByRole('button', { name: country }).first();
  const swipePastGame = (page) => swipeLeft(page, findPastGame(page, /Chile/));
  const waitForResults = (page) => getButton(page, results.fixScore).waitFor();
  const finishSteps = [sheet.menu, sheet.finish, sheet.finish, waitForResults];
  const buyForThirdSeat = catalog.buys.buyFor.replace('{{name}}', 'Lucía');

  const createScene = (options, ...steps) => ({ options, steps });
  const createSheetScene = (sample, ...steps) => createScene({ sample }, home.resume, ...steps);
  const createHistoryScene = (options, ...steps) =>
    createScene({ sample: 'none', pastGames: 30, ...options }, ...steps);

  const fourSeatEntry = [scoreRound(4), '2', '5', entry.next, entry.winner];
  const sevenSeatEntry = [
    scoreRound(6),
    '2',
    '5',
    entry.next,
    entry.winner,
    '4',
    '0',
    entry.next,
    '1',
    '1',
    '5',
    entry.next,
  ];

  return {
    home: createScene({}),
    'home-resume': createScene({ sample: 'fourSeats' }),
    'home-long-names': createScene({ sample: 'limits' }),
    'new-game': createHistoryScene({}, newGame.title),
    'new-game-name-limit': createHistoryScene({}, newGame.title, newGame.addPlayer, typeName),
    'new-game-read-error': createScene({ fault: 'read' }, newGame.title, (page) =>
      nameField(page, 4).click(),
    ),
    'new-game-replace': createScene({ sample: 'fourSeats' }, newGame.title, newGame.start),
    'new-game-discard': createScene({}, newGame.title, typeName, common.back),
    'sheet-new': createScene(
      {},
      newGame.title,
      pressMatching(/^Chile/, 'radio'),
      newGame.start,
      (page) => getButton(page, sheet.menu).waitFor(),
    ),
    sheet: createSheetScene('fourSeats'),
    'sheet-seven-seats': createSheetScene('sevenSeats'),
    'sheet-incomplete-row': createSheetScene('gaps'),
    'sheet-bonus-left': createSheetScene('bonusLeft'),
    'sheet-complete': createSheetScene('tie'),
    'sheet-limits': createSheetScene('limits'),
    'sheet-not-saved': createScene(
      { sample: 'fourSeats', fault: 'write' },
      home.resume,
      scoreRound(4),
      '5',
      common.done,
      (page) => page.getByRole('alert').waitFor({ state: 'hidden' }),
    ),
    entry: createSheetScene('fourSeats', ...fourSeatEntry, '4', '0'),
    'entry-seven-seats': createSheetScene('sevenSeats', ...sevenSeatEntry, '5'),
    'entry-selected-value': createSheetScene('limits', pressMatching(/^Bon\w+, María/)),
    'entry-row-complete': createSheetScene('fourSeats', ...fourSeatEntry, '5', entry.next, '9'),
    'entry-zero-warning': createSheetScene('fourSeats', ...fourSeatEntry, '0'),
    'entry-save-error': createScene(
      { sample: 'sevenSeats', fault: 'write' },
      home.resume,
      ...sevenSeatEntry,
      '5',
    ),
    'entry-cards': createSheetScene(
      'fourSeats',
      ...fourSeatEntry,
      entry.countCards,
      'K',
      'K',
      'A',
      'Joker',
    ),
    'entry-cards-seven-seats': createSheetScene(
      'sevenSeats',
      ...sevenSeatEntry,
      entry.countCards,
      ...'2 3 4 7 9 10 J Q K A Joker'.split(' '),
    ),
    'entry-clear-row': createSheetScene('fourSeats', ...fourSeatEntry, entry.clearRow),
    buys: createSheetScene('fourSeats', catalog.buys.title, ...Array(12).fill(buyForThirdSeat)),
    'buys-long-names': createSheetScene('limits', catalog.buys.title),
    standings: createSheetScene('sevenSeats', sheet.standings),
    menu: createSheetScene('fourSeats', sheet.menu),
    dealer: createSheetScene('sevenSeats', sheet.menu, sheet.changeDealer),
    rename: createSheetScene('fourSeats', pressMatching(/^José/)),
    'finish-gaps': createSheetScene('gaps', sheet.menu, sheet.finish),
    'finish-bonus-left': createSheetScene('bonusLeft', sheet.finish),
    abandon: createSheetScene('fourSeats', sheet.menu, sheet.abandon),
    results: createSheetScene('tie', sheet.finish, waitForResults),
    'results-seven-seats': createSheetScene('full', sheet.finish, waitForResults),
    'results-gaps': createSheetScene('gaps', ...finishSteps),
    'results-limits': createSheetScene('limits', ...finishSteps),
    'chart-seven-seats': createSheetScene('full', sheet.finish, scrollTo(results.chart)),
    'chart-gaps': createSheetScene('gaps', ...finishSteps, scrollTo(results.chart)),
    'chart-limits': createSheetScene('limits', ...finishSteps, scrollTo(results.chart)),
    'results-no-scores': createScene({}, newGame.title, newGame.start, ...finishSteps),
    'results-play-again': createSheetScene('full', sheet.finish, results.playAgain),
    'rules-list': createScene({}, rules.title),
    'rules-list-other-games': createScene({}, rules.title, scrollTo(rules.relatedGames)),
    'rules-detail': createScene({}, rules.title, pressMatching(/^Ecuador/)),
    'rules-detail-long-examples': createScene({}, rules.title, pressMatching(/^Chile/)),
    'rules-detail-text': createScene(
      {},
      rules.title,
      pressMatching(/^Bolivia/),
      scrollTo(rules.cardValues),
    ),
    'past-games': createHistoryScene({}, pastGames.title),
    'past-games-swiped': createHistoryScene({}, pastGames.title, swipePastGame),
    'past-games-delete': createHistoryScene({}, pastGames.title, swipePastGame, common.delete),
    'past-games-empty': createScene({}, pastGames.title),
    'past-games-loading': createScene({ fault: 'slowRead' }, pastGames.title),
    'past-games-error': createScene({ fault: 'read' }, pastGames.title),
    'past-game': createHistoryScene({}, pastGames.title, pressMatching(/Chile/)),
    'past-game-results': createHistoryScene(
      {},
      pastGames.title,
      pressMatching(/Ecuador/),
      results.title,
    ),
    settings: createScene({}, catalog.settings.title),
    'database-error': createScene({ fault: 'open' }),
    'database-erase': createScene({ fault: 'open' }, errors.erase),
    'database-newer': createScene({ fault: 'newerSchema' }),
    'render-error': createHistoryScene({ fault: 'render' }, pastGames.title),
  };
}

export async function runSteps(page, steps) {
  for (const step of steps) {
    if (typeof step === 'string') {
      await pressButtons(page, step);
    } else {
      await waitForTapGuard(page);
      await step(page);
    }
  }
}
