import { applyKeys, buildGame, formatRow, getStoredState } from '../../test/games';
import {
  addCard,
  deleteCard,
  isValueSelected,
  openRow,
  toggleKeypadMode,
  undoEdit,
} from './roundEntry';

const CARD_VALUES = { twoToNine: 'face', tenToKing: 10, ace: 15, joker: 50 };

function openCardMode(rowText = '') {
  return toggleKeypadMode(openRow(buildGame({ rows: [rowText] }), 1, 0));
}

function addCards(game, ranks) {
  return ranks.reduce((currentGame, rank) => addCard(currentGame, rank, CARD_VALUES), game);
}

describe('counting cards', () => {
  it('adds each card to the focused cell', () => {
    expect(formatRow(addCards(openCardMode(), ['7', 'K', 'A']))).toBe('32 _ _');
  });

  it('replaces a selected value with the first card', () => {
    expect(formatRow(addCards(openCardMode('25 _ _'), ['K']))).toBe('10 _ _');
  });

  it('removes the star from the winner', () => {
    expect(formatRow(addCards(openCardMode('* 5 5'), ['K']))).toBe('10 5 5');
  });

  it('refuses a card that would pass 999', () => {
    const game = addCards(openCardMode(), Array(19).fill('joker'));

    expect(addCard(game, 'joker', CARD_VALUES)).toBe(game);
  });

  it('removes the last card on backspace', () => {
    const game = deleteCard(addCards(openCardMode(), ['7', 'K']), CARD_VALUES);

    expect([formatRow(game), game.focus.countedCards]).toEqual(['7 _ _', ['7']]);
  });

  it('empties the cell on backspace when no card is listed', () => {
    expect(formatRow(deleteCard(openCardMode('125 _ _'), CARD_VALUES))).toBe('_ _ _');
  });

  it('stays in card mode on the next seat, with no card listed', () => {
    const game = applyKeys(addCards(openCardMode(), ['K']), '>');

    expect(game.focus).toMatchObject({ keypadMode: 'cards', countedCards: [] });
  });

  it('selects the value when the mode switches', () => {
    const game = toggleKeypadMode(addCards(openCardMode(), ['K']));

    expect(formatRow(applyKeys(game, '5'))).toBe('5 _ _');
  });

  it('selects the value when the game resumes in card mode', () => {
    expect(isValueSelected(getStoredState(addCards(openCardMode(), ['K'])).focus)).toBe(true);
  });

  it('reverts a whole hand with one undo', () => {
    expect(formatRow(undoEdit(addCards(openCardMode('25 _ _'), ['K', 'A'])))).toBe('25 _ _');
  });
});
