import type { CardValues } from '../../domain/cards';
import type { LocalizedText } from '../../domain/language';
import type { Variation } from '../../domain/variation';
import { indexContracts } from '../contracts/definition';
import { RUNS_OF_FOUR } from '../contracts/examples';
import { createCardCountHint, createTrioAndRunContracts } from '../contracts/trioAndRunContracts';
import { DECKS, describeDeal, JOKER_DEFINITION, NO_BUYING, OVERVIEW } from '../text/common';
import { HEADINGS } from '../text/headings';
import { CONTRACT_RUMMY_HISTORY } from '../text/history';
import { createList, createSection, joinBlocks, joinSentences } from '../text/markdown';
import { BONUS_LABEL, BONUS_SECTION, createScoringSection } from '../text/scoring';
import { createNoun } from '../text/terms';

const dealtCardCount = 12;
const cardValues: CardValues = { twoToNine: 'face', tenToKing: 10, ace: 20, joker: 30 };

const runDefinition: LocalizedText = {
  en: 'A run is four consecutive cards of one suit.',
  es: 'Una escala son cuatro cartas seguidas de la misma pinta.',
};

const contracts = indexContracts([
  ...createTrioAndRunContracts(createNoun('escala', 'feminine'), runDefinition),
  {
    short: { en: '3 runs', es: '3 escalas' },
    hint: createCardCountHint(RUNS_OF_FOUR),
    description: joinSentences(
      { en: 'Lay down three runs.', es: 'Baja tres escalas.' },
      runDefinition,
    ),
    example: RUNS_OF_FOUR,
  },
]);

const rules = joinBlocks(
  OVERVIEW,
  {
    en: 'A full Carioca is longer than this sheet’s seven rounds. It goes on to four trios and, depending on the table, to 13-card runs such as the **escala real**: ace to king in one suit.',
    es: 'Una partida completa de Carioca es más larga que las siete rondas de esta planilla. Sigue con cuatro tríos y, según la mesa, con escalas de 13 cartas como la **escala real**: del as a la K de una sola pinta.',
  },
  createSection(
    HEADINGS.equipment,
    joinSentences(DECKS, {
      en: 'Usually two to four people play.',
      es: 'Suelen jugar de dos a cuatro personas.',
    }),
  ),
  createSection(HEADINGS.deal, describeDeal(dealtCardCount)),
  createSection(
    HEADINGS.turn,
    {
      en: 'Take the top card of the stock or of the discard pile. Lay down or lay off if you can and want to. Then discard one card. You may not look through the discards.',
      es: 'Saca la primera carta del mazo o del pozo de descartes. Bájate o agrega cartas, si puedes y quieres. Luego bota una carta. No puedes revisar el pozo.',
    },
    NO_BUYING,
  ),
  createSection(
    HEADINGS.melds,
    createList(
      {
        en: '**Trio:** three cards of one rank, in any suits.',
        es: '**Trío:** tres cartas del mismo número o letra, de cualquier pinta.',
      },
      {
        en: '**Run** (escala): four consecutive cards of one suit. It may pass through the ace, as in Q-K-A-2.',
        es: '**Escala:** cuatro cartas seguidas de la misma pinta. Puede pasar por el as, como en Q-K-A-2.',
      },
    ),
  ),
  createSection(
    HEADINGS.jokers,
    joinSentences(JOKER_DEFINITION, {
      en: 'When you lay down, each meld may hold one at most. More may be added later, but never side by side. You may not discard a joker.',
      es: 'Al bajarte, cada combinación puede llevar uno como máximo. Después se pueden agregar más, pero nunca uno junto a otro. No puedes botar un comodín.',
    }),
  ),
  createSection(HEADINGS.layingDown, {
    en: 'To **lay down**, put the whole contract face up on the table at once. From your next turn you may **lay off**: add cards to anyone’s melds. Once you have laid down, you draw only from the stock.',
    es: 'Para **bajarte**, pon boca arriba el contrato completo de una vez. Desde tu siguiente turno puedes **agregar cartas** a las combinaciones de cualquier jugador. Después de bajarte, solo puedes sacar del mazo.',
  }),
  createSection(HEADINGS.goingOut, {
    en: 'The round ends as soon as someone has no cards left.',
    es: 'La ronda termina en cuanto alguien se queda sin cartas.',
  }),
  createScoringSection(cardValues),
  BONUS_SECTION,
  createSection(
    HEADINGS.houseRules,
    { en: 'Some tables:', es: 'En algunas mesas:' },
    createList(
      {
        en: `Count the joker as 50 instead of ${cardValues.joker}.`,
        es: `El comodín vale 50 en vez de ${cardValues.joker}.`,
      },
      {
        en: 'Let you swap a joker on the table for the real card.',
        es: 'Puedes cambiar un comodín ya bajado por la carta verdadera.',
      },
      {
        en: 'Make red twos wild, worth 20 points.',
        es: 'Los doses rojos son comodines y valen 20 puntos.',
      },
      {
        en: 'Give −10 for laying down and going out in one turn.',
        es: 'Bajarse y quedarse sin cartas en un mismo turno vale −10.',
      },
      {
        en: 'Break a tie by rounds won. On this sheet, tied players share the place.',
        es: 'Los empates se deciden por rondas ganadas. En esta planilla, quienes empatan comparten el puesto.',
      },
    ),
  ),
);

export const CHILE: Variation = {
  id: 'cl',
  name: { en: 'Chile', es: 'Chile' },
  gameName: 'Carioca',
  dealtCardCount,
  cardValues,
  buyRules: null,
  contracts,
  bonusLabel: BONUS_LABEL,
  rules,
  history: joinBlocks(CONTRACT_RUMMY_HISTORY, {
    en: 'Carioca is one of the most played card games in Chile. It passes by word of mouth and has no governing body, so players settle the rules before they start. Argentina plays it too, and Central America has a close relative, Loba. We found no explanation for its name.',
    es: 'El Carioca es uno de los juegos de cartas más jugados de Chile. Se transmite de boca en boca y ningún organismo lo regula, así que las reglas se acuerdan antes de empezar. También se juega en Argentina, y en Centroamérica tiene un pariente cercano, la Loba. No encontramos una explicación de su nombre.',
  }),
};
