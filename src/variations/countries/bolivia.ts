import type { CardValues } from '../../domain/cards';
import type { BuyRules, Variation } from '../../domain/variation';
import { indexContracts } from '../contracts/definition';
import { RUN_OF_SEVEN } from '../contracts/examples';
import { createSetContracts, JOKER_RULES } from '../contracts/setContracts';
import { DECKS, OVERVIEW } from '../text/common';
import { HEADINGS } from '../text/headings';
import { createTelefunkenHistory } from '../text/history';
import { createList, createSection, joinBlocks, joinSentences } from '../text/markdown';
import { BONUS_LABEL, BONUS_SECTION, createScoringSection } from '../text/scoring';
import {
  CONTRACT_FIRST_RULE,
  createDealSection,
  createMeldsSection,
  describeBuy,
  describeRunJokerRule,
  FRACTION_LABELS_NOTE,
  GOING_OUT_SECTION,
  JOKER_LIMIT,
  TURN_SECTION,
} from '../text/telefunken';
import { createNoun, DEFAULT_TERMS, type MeldTerms } from '../text/terms';

const dealtCardCount = 11;
const cardValues: CardValues = { twoToNine: 'face', tenToKing: 10, ace: 15, joker: 30 };
const buyRules: BuyRules = { limit: 7, extraCardCount: 1, isAllowedInFirstRound: true };
const terms: MeldTerms = {
  ...DEFAULT_TERMS,
  setsBySize: {
    3: createNoun('trica', 'feminine'),
    4: createNoun('cuadra', 'feminine'),
    5: createNoun('quina', 'feminine'),
  },
};

const contracts = indexContracts([
  ...createSetContracts(terms),
  {
    short: { en: 'Run of 7', es: 'Escalera' },
    hint: { en: '7 cards or more', es: '7 cartas o más' },
    description: joinSentences(
      {
        en: 'Lay down seven or more consecutive cards of one suit.',
        es: 'Baja siete o más cartas seguidas del mismo palo.',
      },
      JOKER_RULES.onePerContract.description,
    ),
    example: [RUN_OF_SEVEN],
  },
]);

const fourPlayerCardCount = 4 * dealtCardCount;

const rules = joinBlocks(
  OVERVIEW,
  createSection(
    HEADINGS.equipment,
    joinSentences(DECKS, {
      en: 'That serves four or five players. With more, use three decks and six jokers.',
      es: 'Alcanzan para cuatro o cinco jugadores. Si son más, usen tres barajas y seis comodines.',
    }),
  ),
  createDealSection(dealtCardCount, {
    en: `A cut that leaves the dealer exactly the cards needed, with or without the upturned one (${fourPlayerCardCount} or ${fourPlayerCardCount + 1} for four players), earns an extra buy.`,
    es: `Si le deja al repartidor las cartas justas, con o sin la que se voltea (${fourPlayerCardCount} o ${fourPlayerCardCount + 1} para cuatro jugadores), gana una compra adicional.`,
  }),
  TURN_SECTION,
  createMeldsSection(terms, {
    en: 'Any suit may be added to it later.',
    es: 'Después se le puede agregar cualquier palo.',
  }),
  createSection(
    HEADINGS.jokers,
    joinSentences(JOKER_LIMIT, {
      en: 'You may take the joker from another player’s set, never from your own. Most tables ask for one real card in exchange, and some for two.',
      es: 'Puedes sacar el comodín de un grupo ajeno, nunca de uno tuyo. La mayoría de las mesas pide a cambio una carta verdadera, y algunas piden dos.',
    }),
    describeRunJokerRule(terms),
  ),
  createSection(
    HEADINGS.buying,
    describeBuy(buyRules),
    createList(
      {
        en: `Each player has **${buyRules.limit} buys** for the whole game. There are no chips: the scorekeeper records them.`,
        es: `Cada jugador tiene **${buyRules.limit} compras** para toda la partida. No hay fichas: quien lleva la planilla anota cada compra.`,
      },
      {
        en: 'The first to call “¡Compro!” gets the card. In a dispute, it goes to whoever plays sooner. Once the next player has drawn, it is too late.',
        es: 'Se lleva la carta quien dice primero «¡Compro!». Si hay dudas, es de quien juega antes. Cuando el siguiente jugador roba, ya es tarde.',
      },
      {
        en: 'The card turned up at the deal also costs a buy.',
        es: 'La carta volteada en el reparto también cuesta una compra.',
      },
      {
        en: 'You may still buy after laying down.',
        es: 'Puedes seguir comprando después de bajarte.',
      },
    ),
  ),
  createSection(
    HEADINGS.layingDown,
    joinSentences(CONTRACT_FIRST_RULE, {
      en: 'That includes your own.',
      es: 'Eso incluye las tuyas.',
    }),
    {
      en: 'With about six players or more, nobody lays down on their first turn.',
      es: 'En mesas de unos seis jugadores o más, nadie se baja en su primer turno.',
    },
  ),
  GOING_OUT_SECTION,
  createScoringSection(cardValues, FRACTION_LABELS_NOTE),
  BONUS_SECTION,
  createSection(HEADINGS.houseRules, {
    en: 'Some groups play clockwise. Some double the others’ points when a player wins two rounds in a row, triple them for three, and so on.',
    es: 'Algunas mesas juegan en sentido horario. Otras duplican los puntos de los demás cuando alguien gana dos rondas seguidas, los triplican si gana tres, y así sucesivamente.',
  }),
);

export const BOLIVIA: Variation = {
  id: 'bo',
  name: { en: 'Bolivia', es: 'Bolivia' },
  gameName: 'Telefunken',
  dealtCardCount,
  cardValues,
  buyRules,
  contracts,
  bonusLabel: BONUS_LABEL,
  rules,
  history: createTelefunkenHistory({
    en: 'Bolivians buy without chips, by calling “¡Compro!”. From these rules Carla and Fernanda Basaure devised **Telefunken Desordenada**, in which the first player to lay down chooses the round’s contract.',
    es: 'En Bolivia se compra sin fichas, a la voz de «¡Compro!». A partir de estas reglas, Carla y Fernanda Basaure crearon **Telefunken Desordenada**, donde quien se baja primero elige el contrato de la ronda.',
  }),
};
