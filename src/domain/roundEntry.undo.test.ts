import { applyKeys, buildGame, formatRow, getStoredState } from '../../test/games';
import { clearRow, closeRow, openRow, undoEdit } from './roundEntry';

const openGame = openRow(buildGame({ rows: ['25 * 40'] }), 1, 0);

describe('undoEdit', () => {
  it('reverts all the keys of one cell edit', () => {
    expect(formatRow(undoEdit(applyKeys(openGame, '12⌫35')))).toBe('25 *0 40');
  });

  it('reverts one cell at a time', () => {
    expect(formatRow(undoEdit(applyKeys(openGame, '7<99')))).toBe('7 *0 40');
  });

  it('returns the focus to the reverted cell', () => {
    expect(undoEdit(applyKeys(openGame, '7>>')).focus).toEqual(openGame.focus);
  });

  it('restores both cells of a star move', () => {
    expect(formatRow(undoEdit(applyKeys(openGame, '*')))).toBe('25 *0 40');
  });

  it('restores a cleared row', () => {
    expect(formatRow(undoEdit(clearRow(openGame)))).toBe('25 *0 40');
  });

  it('records no step for a star on the current winner', () => {
    expect(applyKeys(openGame, '>*').undoSteps).toEqual([]);
  });

  it('reverts to the resumed value when typing continues after a restart', () => {
    const resumedGame = getStoredState(applyKeys(openGame, '12'));

    expect(formatRow(undoEdit(applyKeys(resumedGame, '5')))).toBe('12 *0 40');
  });

  it('has no history after the row is closed', () => {
    const reopenedGame = openRow(closeRow(applyKeys(openGame, '7')), 1);

    expect(undoEdit(reopenedGame)).toBe(reopenedGame);
  });
});
