import type { CardValues } from '../../domain/cards';
import type { BuyRules, Variation } from '../../domain/variation';
import { indexContracts } from '../contracts/definition';
import { RUN_OF_SEVEN, RUNS_OF_FOUR, TRIOS } from '../contracts/examples';
import {
  createOneSetContract,
  createPureTrioContract,
  createTwoSetsContract,
  JOKER_RULES,
} from '../contracts/setContracts';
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
  FOURTH_SUIT_RULE,
  FRACTION_LABELS_NOTE,
  GOING_OUT_SECTION,
  JOKER_LIMIT,
  OWN_CONTRACT_RULE,
  TURN_SECTION,
} from '../text/telefunken';
import { DEFAULT_TERMS } from '../text/terms';

const dealtCardCount = 11;
const cardValues: CardValues = { twoToNine: 5, tenToKing: 10, ace: 15, joker: 50 };
const buyRules: BuyRules = { limit: 12, extraCardCount: 2, isAllowedInFirstRound: false };

const contracts = indexContracts([
  createPureTrioContract(DEFAULT_TERMS),
  {
    ...createTwoSetsContract(DEFAULT_TERMS, 3),
    hint: { en: 'One of them pure', es: 'Uno de ellos limpio' },
    description: {
      en: 'Lay down two trios, one of them pure. The other may hold one joker.',
      es: 'Baja dos tríos, uno de ellos limpio. El otro admite un comodín.',
    },
  },
  createOneSetContract(DEFAULT_TERMS, 4, JOKER_RULES.none),
  createTwoSetsContract(DEFAULT_TERMS, 4, JOKER_RULES.onePerContract),
  createOneSetContract(DEFAULT_TERMS, 5, JOKER_RULES.none),
  {
    short: { en: 'Trio + run', es: 'Chueca' },
    hint: { en: 'Run of 4, no jokers', es: 'Trío y escalera de 4' },
    description: joinSentences(
      {
        en: 'Lay down the chueca: one trio and a run of four cards.',
        es: 'Baja un trío y una escalera de cuatro cartas.',
      },
      JOKER_RULES.none.description,
    ),
    example: [TRIOS[2], RUNS_OF_FOUR[0]],
  },
  {
    short: { en: 'Run of 7', es: 'Escalera' },
    hint: { en: 'One joker at most', es: '7 cartas, máx. 1 comodín' },
    description: joinSentences(
      {
        en: 'Lay down seven consecutive cards of one suit.',
        es: 'Baja siete cartas seguidas del mismo palo.',
      },
      JOKER_RULES.onePerContract.description,
    ),
    example: [RUN_OF_SEVEN],
  },
]);

const rules = joinBlocks(
  OVERVIEW,
  createSection(HEADINGS.equipment, joinSentences(DECKS, describeChips(buyRules))),
  createDealSection(dealtCardCount, describeExactCut(dealtCardCount)),
  TURN_SECTION,
  createMeldsSection(DEFAULT_TERMS, FOURTH_SUIT_RULE),
  createSection(
    HEADINGS.jokers,
    joinSentences(JOKER_LIMIT, {
      en: 'Your whole contract may hold one joker in rounds 2, 4 and 7, and none in the other rounds.',
      es: 'El contrato admite un solo comodín en las rondas 2, 4 y 7, y ninguno en las demás.',
    }),
    {
      en: 'You may take a joker from another player’s contract by giving the card that it stands for, but only to use it at once in your own contract.',
      es: 'Puedes sacar un comodín del contrato de otro jugador si pones la carta que representa, pero solo para usarlo de inmediato en tu propio contrato.',
    },
  ),
  createSection(
    HEADINGS.buying,
    describeBuy(buyRules),
    createList(
      { en: '**Nobody buys in round 1.**', es: '**En la ronda 1 nadie compra.**' },
      ...CHIP_BUY_RULES,
    ),
  ),
  createSection(HEADINGS.layingDown, joinSentences(CONTRACT_FIRST_RULE, OWN_CONTRACT_RULE)),
  GOING_OUT_SECTION,
  createScoringSection(cardValues, FRACTION_LABELS_NOTE),
  BONUS_SECTION,
  createSection(HEADINGS.houseRules, {
    en: 'Tables differ on which contracts may hold a joker, so agree before you deal.',
    es: 'No todas las mesas admiten comodín en los mismos contratos, así que acuérdenlo antes de repartir.',
  }),
);

export const ECUADOR: Variation = {
  id: 'ec',
  name: { en: 'Ecuador', es: 'Ecuador' },
  gameName: 'Telefunken',
  dealtCardCount,
  cardValues,
  buyRules,
  contracts,
  bonusLabel: BONUS_LABEL,
  rules,
  history: createTelefunkenHistory({
    en: 'Ecuador has its own sixth contract, the **chueca**. At some tables the order is not fixed: the dealer looks at their cards and picks any contract not yet played.',
    es: 'Ecuador tiene su propio sexto contrato, la **chueca**. En algunas mesas el orden no es fijo: quien reparte mira sus cartas y elige cualquier contrato que falte por jugar.',
  }),
};
