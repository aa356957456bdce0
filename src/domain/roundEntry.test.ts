import { applyKeys, buildGame, formatRow } from '../../test/games';
import { BONUS_ROW } from './game';
import {
  clearRow,
  closeRow,
  focusSeat,
  hasNewZeroBesideWinner,
  isValueSelected,
  openRow,
} from './roundEntry';

function openFirstRow(rowText = '', position = 0) {
  return openRow(buildGame({ rows: [rowText] }), 1, position);
}

describe('opening and closing a row', () => {
  it('focuses the tapped seat', () => {
    expect(openRow(buildGame(), 3, 2).focus).toMatchObject({ row: 3, position: 2 });
  });

  it('focuses the first empty seat when no seat is given', () => {
    expect(openRow(buildGame({ rows: ['25 * _'] }), 1).focus.position).toBe(2);
  });

  it('focuses the first seat of a filled row', () => {
    expect(openRow(buildGame({ rows: ['25 * 40'] }), 1).focus.position).toBe(0);
  });

  it('keeps the values and clears the focus on close', () => {
    const game = closeRow(applyKeys(openFirstRow(), '25'));

    expect([formatRow(game), game.focus]).toEqual(['25 _ _', null]);
  });

  it('ignores keys after the row is closed', () => {
    const game = buildGame({ rows: ['25 * 40'] });

    expect(applyKeys(game, '1>*⌫')).toBe(game);
  });
});

describe('digits', () => {
  it.each([
    ['125', '125 _ _'],
    ['1250', '125 _ _'],
    ['007', '7 _ _'],
    ['0', '0 _ _'],
    ['9999', '999 _ _'],
  ])('enters %s as %s', (keys, expectedRow) => {
    expect(formatRow(applyKeys(openFirstRow(), keys))).toBe(expectedRow);
  });

  it('does not advance after the third digit', () => {
    expect(applyKeys(openFirstRow(), '125').focus.position).toBe(0);
  });

  it('replaces the value that the focus arrived on', () => {
    expect(formatRow(applyKeys(openFirstRow('15 _ _'), '45'))).toBe('45 _ _');
  });

  it('selects the value again when the focus returns', () => {
    expect(formatRow(applyKeys(openFirstRow(), '15><4'))).toBe('4 _ _');
  });

  it('selects the value when its field is tapped', () => {
    expect(isValueSelected(focusSeat(applyKeys(openFirstRow(), '15'), 0).focus)).toBe(true);
  });

  it('removes the star from the winner', () => {
    expect(formatRow(applyKeys(openFirstRow('* 5 5'), '7'))).toBe('7 5 5');
  });

  it('gives the bonus winner a positive value', () => {
    const game = applyKeys(openRow(buildGame(), BONUS_ROW), '*<7');

    expect(formatRow(game, BONUS_ROW)).toBe('7 _ _');
  });
});

describe('backspace', () => {
  it.each([
    ['drops the last digit', '125 _ _', '12 _ _'],
    ['leaves null after the last digit', '5 _ _', '_ _ _'],
    ['removes the star and empties the cell', '* 5 5', '_ 5 5'],
  ])('%s', (_behavior, rowText, expectedRow) => {
    expect(formatRow(applyKeys(openFirstRow(rowText), '⌫'))).toBe(expectedRow);
  });

  it('empties the bonus winner', () => {
    expect(formatRow(applyKeys(openRow(buildGame(), BONUS_ROW), '*<⌫'), BONUS_ROW)).toBe('_ _ _');
  });

  it('does nothing on an empty cell', () => {
    const game = openFirstRow();

    expect(applyKeys(game, '⌫')).toBe(game);
  });

  it('appends the next digit to what remains', () => {
    expect(formatRow(applyKeys(openFirstRow('125 _ _'), '⌫0'))).toBe('120 _ _');
  });
});

describe('arrows', () => {
  it('wraps from the last seat to the first', () => {
    expect(applyKeys(openFirstRow('', 2), '>').focus.position).toBe(0);
  });

  it('wraps from the first seat to the last', () => {
    expect(applyKeys(openFirstRow(), '<').focus.position).toBe(2);
  });
});

describe('star', () => {
  it('replaces the points with 0', () => {
    expect(formatRow(applyKeys(openFirstRow('25 _ _'), '*'))).toBe('*0 _ _');
  });

  it('gives −50 on the bonus row', () => {
    expect(formatRow(applyKeys(openRow(buildGame(), BONUS_ROW), '*'), BONUS_ROW)).toBe('*-50 _ _');
  });

  it('advances the focus and wraps', () => {
    expect(applyKeys(openFirstRow('', 2), '*').focus.position).toBe(0);
  });

  it('empties the previous winner when the star moves', () => {
    expect(formatRow(applyKeys(openFirstRow('25 * 40'), '*'))).toBe('*0 _ 40');
  });

  it('keeps the current winner and advances', () => {
    const game = applyKeys(openFirstRow('* 5 5'), '*');

    expect([formatRow(game), game.focus.position]).toEqual(['*0 5 5', 1]);
  });
});

describe('clearRow', () => {
  it('empties only the open row', () => {
    const game = clearRow(openRow(buildGame({ rows: ['25 * 40', '* 5 5'] }), 1, 2));

    expect([formatRow(game, 1), formatRow(game, 2)]).toEqual(['_ _ _', '*0 5 5']);
  });
});

describe('hasNewZeroBesideWinner', () => {
  it.each([
    ['a 0 after the star', '*', '0', true],
    ['the star after a 0', '0>', '*', true],
    ['a 0 without a star', '', '0', false],
    ['a second 0 in the same cell', '*0', '0', false],
    ['a digit in another cell', '*0>', '5', false],
    ['a 0 that replaces the star', '*<', '0', false],
  ])('for %s', (_case, previousKeys, key, expected) => {
    const previousGame = applyKeys(openFirstRow(), previousKeys);

    expect(hasNewZeroBesideWinner(previousGame, applyKeys(previousGame, key))).toBe(expected);
  });
});
