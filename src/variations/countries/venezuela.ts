import type { CardValues } from '../../domain/cards';
import type { BuyRules, Variation } from '../../domain/variation';
import { indexContracts } from '../contracts/definition';
import { RUN_OF_SEVEN, TRIOS } from '../contracts/examples';
import { createSetContracts } from '../contracts/setContracts';
import { DECKS, OVERVIEW } from '../text/common';
import { HEADINGS } from '../text/headings';
import { createTelefunkenHistory } from '../text/history';
import { createList, createSection, joinBlocks, joinSentences } from '../text/markdown';
import { BONUS_LABEL, BONUS_SECTION, createScoringSection } from '../text/scoring';
import {
  CHIP_BUY_RULES,
  CONTRACT_FIRST_RULE,
  createDealSection,
  createMeldsSection,
  describeBuy,
  describeChips,
  describeExactCut,
  describeRunJokerRule,
  FOURTH_SUIT_RULE,
  FRACTION_LABELS_NOTE,
  GOING_OUT_SECTION,
  JOKER_LIMIT,
  OWN_CONTRACT_RULE,
  TURN_SECTION,
} from '../text/telefunken';
import { createNoun, DEFAULT_TERMS, type MeldTerms } from '../text/terms';

const dealtCardCount = 11;
const cardValues: CardValues = { twoToNine: 'face', tenToKing: 10, ace: 11, joker: 15 };
const buyRules: BuyRules = { limit: 7, extraCardCount: 1, isAllowedInFirstRound: true };
const terms: MeldTerms = { ...DEFAULT_TERMS, run: createNoun('seguidilla', 'feminine') };

const contracts = indexContracts([
  ...createSetContracts(terms),
  {
    short: { en: 'Trio + run of 7', es: 'Trío + seguidilla' },
    hint: { en: 'Go out in one turn', es: 'Baja todo de una vez' },
    description: {
      en: 'Lay down one trio and a run of seven or more cards. You must go out in that same turn.',
      es: 'Baja un trío y una seguidilla de siete o más cartas. Debes quedarte sin cartas en ese mismo turno.',
    },
    example: [TRIOS[1], RUN_OF_SEVEN],
  },
]);

const rules = joinBlocks(
  OVERVIEW,
  createSection(HEADINGS.equipment, joinSentences(DECKS, describeChips(buyRules))),
  createDealSection(dealtCardCount, describeExactCut(dealtCardCount)),
  {
    en: 'Before play starts in **round 6**, everyone may hand in any number of cards face down. The dealer shuffles them and gives each player back as many as they handed in.',
    es: 'Antes de jugar la **ronda 6**, cada uno puede entregar boca abajo las cartas que quiera. El repartidor las baraja y le devuelve a cada uno tantas como entregó.',
  },
  TURN_SECTION,
  createMeldsSection(terms, FOURTH_SUIT_RULE),
  createSection(
    HEADINGS.jokers,
    joinSentences(JOKER_LIMIT, {
      en: 'You may take the joker from anyone’s set by putting in two real cards of that rank.',
      es: 'Puedes sacar el comodín de un grupo, tuyo o ajeno, si pones dos cartas verdaderas de ese número.',
    }),
    describeRunJokerRule(terms),
  ),
  createSection(HEADINGS.buying, describeBuy(buyRules), createList(...CHIP_BUY_RULES)),
  createSection(HEADINGS.layingDown, joinSentences(CONTRACT_FIRST_RULE, OWN_CONTRACT_RULE), {
    en: 'In **round 7** you may lay down only if you go out in that turn, so nobody lays off. Extra melds may use up your other cards.',
    es: 'En la **ronda 7** solo puedes bajarte si te quedas sin cartas en ese turno, así que nadie agrega cartas. Con las que te sobren puedes formar otras combinaciones.',
  }),
  GOING_OUT_SECTION,
  createScoringSection(cardValues, FRACTION_LABELS_NOTE),
  BONUS_SECTION,
  createSection(HEADINGS.houseRules, {
    en: 'Some tables play with 12 or 13 chips. Some skip the card exchange in round 6, and others hold one in round 4 and two in round 6.',
    es: 'Algunas mesas juegan con 12 o 13 fichas. Unas omiten el cambio de cartas de la ronda 6, y otras hacen uno en la ronda 4 y dos en la 6.',
  }),
);

export const VENEZUELA: Variation = {
  id: 've',
  name: { en: 'Venezuela', es: 'Venezuela' },
  gameName: 'Telefunken',
  dealtCardCount,
  cardValues,
  buyRules,
  contracts,
  bonusLabel: BONUS_LABEL,
  rules,
  history: createTelefunkenHistory({
    en: 'In Venezuela it may be played for a small stake on each round and a larger one on the whole game.',
    es: 'En Venezuela hay quienes lo juegan con una apuesta pequeña por ronda y otra mayor por la partida.',
  }),
};
