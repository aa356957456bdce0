import type { CardValues } from '../../domain/cards';
import type { Variation } from '../../domain/variation';
import { indexContracts } from '../contracts/definition';
import { TRIOS } from '../contracts/examples';
import { createCardCountHint, createTrioAndRunContracts } from '../contracts/trioAndRunContracts';
import { DECKS, describeDeal, JOKER_DEFINITION, NO_BUYING, OVERVIEW } from '../text/common';
import { HEADINGS } from '../text/headings';
import { createTelefunkenHistory } from '../text/history';
import { createList, createSection, joinBlocks, joinSentences } from '../text/markdown';
import { BONUS_LABEL, BONUS_SECTION, createScoringSection } from '../text/scoring';
import { DEFAULT_TERMS } from '../text/terms';

const dealtCardCount = 12;
const cardValues: CardValues = { twoToNine: 'face', tenToKing: 10, ace: 15, joker: 20 };

const contracts = indexContracts([
  ...createTrioAndRunContracts(DEFAULT_TERMS.run, {
    en: 'A run is four or more consecutive cards of one suit.',
    es: 'Una escalera son cuatro o más cartas seguidas del mismo palo.',
  }),
  {
    short: { en: 'Your choice', es: 'A elección' },
    hint: createCardCountHint(TRIOS),
    description: {
      en: 'Lay down four trios, three runs, a royal run or a color run. The first to lay down ends the round.',
      es: 'Baja cuatro tríos, tres escaleras, una escalera real o una de colores alternados. Quien se baja primero termina la ronda.',
    },
    example: TRIOS,
  },
]);

const rules = joinBlocks(
  OVERVIEW,
  createSection(
    HEADINGS.equipment,
    joinSentences(DECKS, { en: 'You need no chips.', es: 'No se usan fichas.' }),
  ),
  createSection(HEADINGS.deal, describeDeal(dealtCardCount), {
    en: 'A player who cuts exactly the cards needed for the deal cancels their points from the previous round. Nobody takes jokers from the cut.',
    es: 'Quien corta las cartas justas para el reparto anula sus puntos de la ronda anterior. Al cortar no se toman comodines.',
  }),
  createSection(
    HEADINGS.turn,
    {
      en: 'Take the top card of the stock or the previous player’s discard. Lay down or lay off if you can and want to. Then discard one card.',
      es: 'Toma la primera carta del mazo o el descarte del jugador anterior. Bájate o agrega cartas, si puedes y quieres. Luego descarta una carta.',
    },
    NO_BUYING,
  ),
  createSection(
    HEADINGS.melds,
    createList(
      {
        en: '**Trio:** three cards of one rank. Two trios may share a rank.',
        es: '**Trío:** tres cartas del mismo número o letra. Dos tríos pueden ser del mismo número.',
      },
      {
        en: '**Run** (escalera): four or more consecutive cards of one suit. K-A-2-3 is allowed.',
        es: '**Escalera:** cuatro o más cartas seguidas del mismo palo. Vale K-A-2-3.',
      },
      {
        en: '**Royal run** (round 7): 12 consecutive cards of one suit. Jokers are allowed.',
        es: '**Escalera real** (ronda 7): 12 cartas seguidas del mismo palo. Admite comodines.',
      },
      {
        en: '**Color run** (round 7): a run of 12 cards that alternate red and black, with no jokers.',
        es: '**Escalera de colores alternados** (ronda 7): 12 cartas que alternan rojo y negro, sin comodines.',
      },
    ),
  ),
  createSection(
    HEADINGS.jokers,
    joinSentences(JOKER_DEFINITION, {
      en: 'A run may hold several, as long as one card is real, and they may be moved within it. A trio never mixes jokers with real cards, but three jokers make a trio.',
      es: 'Una escalera puede llevar varios, siempre que tenga una carta verdadera, y se pueden mover dentro de ella. Un trío nunca mezcla comodines con cartas verdaderas, pero tres comodines forman un trío.',
    }),
  ),
  createSection(HEADINGS.layingDown, {
    en: 'To **lay down**, put the whole contract face up on the table, and nothing else in that turn. From your next turn you may **lay off**: add cards to anyone’s melds. You may not start new melds.',
    es: 'Para **bajarte**, pon boca arriba el contrato completo, y nada más en ese turno. Desde tu siguiente turno puedes **agregar cartas** a las combinaciones de cualquier jugador. No puedes formar otras nuevas.',
  }),
  createSection(HEADINGS.goingOut, {
    en: 'The round ends when someone plays or discards their last card. Round 7 ends as soon as someone lays down. If the stock runs out, make a new one from all the discards but the top one.',
    es: 'La ronda termina cuando alguien juega o descarta su última carta. La ronda 7 termina en cuanto alguien se baja. Si se acaba el mazo, forma otro con todos los descartes menos el último.',
  }),
  createScoringSection(cardValues),
  BONUS_SECTION,
  createSection(
    { en: 'Peru’s other version', es: 'La otra versión peruana' },
    {
      en: 'Another Peruvian Telefunken has six contracts: two trios, one set of four, two sets of four, one set of five, two sets of five and one set of six. It deals 11 cards and gives each player six chips, each worth −10 if unused. This sheet follows the version with seven contracts.',
      es: 'Otro Telefunken peruano tiene seis contratos: dos tríos, un grupo de cuatro, dos de cuatro, uno de cinco, dos de cinco y uno de seis. Se reparten 11 cartas y seis fichas por jugador, y cada ficha sin usar vale −10. Esta planilla sigue la versión de siete contratos.',
    },
  ),
);

export const PERU: Variation = {
  id: 'pe',
  name: { en: 'Peru', es: 'Perú' },
  gameName: 'Telefunken',
  dealtCardCount,
  cardValues,
  buyRules: null,
  contracts,
  bonusLabel: BONUS_LABEL,
  rules,
  history: createTelefunkenHistory({
    en: 'In Peru two different games share the name: one with chips and six contracts, and this one, with no chips and seven. We found no record of which is more common.',
    es: 'En Perú dos juegos distintos comparten el nombre: uno con fichas y seis contratos, y este, sin fichas y con siete. No encontramos datos sobre cuál es más común.',
  }),
};
