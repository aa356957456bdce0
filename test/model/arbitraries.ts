import * as fc from 'fast-check';

import { addBuy, removeBuy } from '../../src/domain/buys';
import { CARD_RANKS } from '../../src/domain/cards';
import { setDealer } from '../../src/domain/dealer';
import { updateSeat } from '../../src/domain/game';
import {
  addCard,
  clearRow,
  closeRow,
  deleteCard,
  focusSeat,
  openRow,
  toggleKeypadMode,
  undoEdit,
} from '../../src/domain/roundEntry';
import { normalizeName } from '../../src/domain/seatNames';
import { VARIATION_IDS } from '../../src/domain/variation';
import { getVariation } from '../../src/variations';
import { getKeyEdit, SEVEN_NAMES } from '../games';

/** Wraps `edit(game, position)` so that any `seatIndex` selects an existing seat. */
const editSeat = (seatIndex, edit) => (game) => edit(game, seatIndex % game.seats.length);
const getCardValues = (game) => getVariation(game.variationId).cardValues;
const seatIndex = fc.nat(6);
const row = fc.integer({ min: 1, max: 8 });

const edit = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(...'0123456789<>>**⌫').map(getKeyEdit) },
  {
    weight: 3,
    arbitrary: fc
      .constantFrom(...CARD_RANKS)
      .map((rank) => (game) => addCard(game, rank, getCardValues(game))),
  },
  {
    weight: 3,
    arbitrary: fc
      .tuple(seatIndex, row)
      .map(([index, number]) =>
        editSeat(index, (game, position) => openRow(game, number, position)),
      ),
  },
  { weight: 2, arbitrary: fc.constant(undoEdit) },
  fc.constantFrom(clearRow, closeRow, toggleKeypadMode, (game) =>
    deleteCard(game, getCardValues(game)),
  ),
  fc
    .tuple(
      seatIndex,
      fc.constantFrom(addBuy, removeBuy, focusSeat, (game, position) =>
        setDealer(game, 1, position),
      ),
    )
    .map(([index, seatEdit]) => editSeat(index, seatEdit)),
  fc
    .tuple(seatIndex, fc.string({ unit: 'binary' }))
    .map(([index, text]) =>
      editSeat(index, (game, position) =>
        updateSeat(game, position, { name: normalizeName(text, 'Player') }),
      ),
    ),
);

export const setup = fc.record({
  variationId: fc.constantFrom(...VARIATION_IDS),
  names: fc.integer({ min: 2, max: 7 }).map((seatCount) => SEVEN_NAMES.slice(0, seatCount)),
});

export const operation = fc.record({
  action: fc.oneof(
    {
      weight: 40,
      arbitrary: fc.tuple(
        fc.constant('applyEdits'),
        fc.array(edit, { minLength: 1, maxLength: 3 }),
      ),
    },
    { weight: 2, arbitrary: fc.tuple(fc.constant('restart')) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('startGame'), setup) },
    {
      weight: 2,
      arbitrary: fc.tuple(fc.constantFrom('finishGame', 'abandonGame', 'reopenGame', 'reopenGame')),
    },
  ),
  // Which statements fail during the operation: none, one by its offset, or all.
  failure: fc.oneof(
    { weight: 6, arbitrary: fc.constant(null) },
    { weight: 2, arbitrary: fc.nat(6) },
    fc.constant('all'),
  ),
});
