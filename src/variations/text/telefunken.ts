import type { LocalizedText } from '../../domain/language';
import type { BuyRules } from '../../domain/variation';
import { describeDeal, JOKER_DEFINITION } from './common';
import { HEADINGS } from './headings';
import { createList, createSection, joinSentences } from './markdown';
import { capitalizeFirstLetter, formatPureTrio, formatWithArticle, type MeldTerms } from './terms';

// Rules text shared by the Telefunken variations with buying: Ecuador, Venezuela, Bolivia, Colombia.

export function describeChips({ limit }: BuyRules): LocalizedText {
  return {
    en: `Usually four people play. Each gets **${limit} chips** for buying, which must last the whole game.`,
    es: `Suelen jugar cuatro personas. Cada una recibe **${limit} fichas** para comprar, que deben durarle toda la partida.`,
  };
}

export function createDealSection(
  dealtCardCount: number,
  exactCutRule: LocalizedText,
): LocalizedText {
  return createSection(
    HEADINGS.deal,
    joinSentences(describeDeal(dealtCardCount), {
      en: 'Turn up one card to start the discard pile. The player on the dealer’s right goes first.',
      es: 'Se voltea una carta para iniciar el pozo de descartes. Empieza quien está a la derecha del repartidor.',
    }),
    joinSentences(
      {
        en: 'Before the deal, the player on the dealer’s left cuts and looks at the bottom three cards of the packet they lifted. Any jokers there are theirs, and count as cards dealt.',
        es: 'Antes del reparto, quien está a la izquierda del repartidor corta y mira las tres cartas de abajo del montón que levantó. Si hay comodines, se los queda como parte de su mano.',
      },
      exactCutRule,
    ),
  );
}

export function describeExactCut(dealtCardCount: number): LocalizedText {
  const fourPlayerCardCount = 4 * dealtCardCount + 1;

  return {
    en: `A cut that leaves the dealer exactly the cards needed (${fourPlayerCardCount} for four players) earns an extra chip.`,
    es: `Si le deja al repartidor las cartas justas (${fourPlayerCardCount} para cuatro jugadores), gana una ficha adicional.`,
  };
}

export const TURN_SECTION = createSection(HEADINGS.turn, {
  en: 'Draw the top card of the stock. Lay down or lay off if you can and want to. Then discard one card.',
  es: 'Roba la primera carta del mazo. Bájate o agrega cartas, si puedes y quieres. Luego descarta una carta.',
});

export const FOURTH_SUIT_RULE: LocalizedText = {
  en: 'Only the fourth suit may be added to it.',
  es: 'Solo se le puede agregar el cuarto palo.',
};

export function createMeldsSection(
  { setsBySize, run }: MeldTerms,
  pureTrioLayOffRule: LocalizedText,
): LocalizedText {
  return createSection(
    HEADINGS.melds,
    createList(
      {
        en: '**Set:** three or more cards of one rank. Suits may repeat. A set of three is a **trio**.',
        es: `**Grupo:** tres o más cartas del mismo número o letra, aunque se repitan palos. Tres forman ${formatWithArticle(setsBySize[3])}; cuatro, ${formatWithArticle(setsBySize[4])}, y cinco, ${formatWithArticle(setsBySize[5])}.`,
      },
      joinSentences(
        {
          en: '**Pure trio:** a trio in three different suits, with no joker. Lay one card crosswise to mark it.',
          es: `**${capitalizeFirstLetter(formatPureTrio(setsBySize[3]))}:** lleva tres palos distintos y ningún comodín. Se marca con una carta atravesada.`,
        },
        pureTrioLayOffRule,
      ),
      {
        en: `**Run** (${run.singular}): three or more consecutive cards of one suit. The ace is high or low, but K-A-2 is not allowed.`,
        es: `**${capitalizeFirstLetter(run.singular)}:** tres o más cartas seguidas del mismo palo. El as va antes del 2 o después de la K, pero no vale K-A-2.`,
      },
    ),
  );
}

export const JOKER_LIMIT = joinSentences(JOKER_DEFINITION, {
  en: 'No meld may hold more than one.',
  es: 'Ninguna combinación puede llevar más de uno.',
});

export function describeRunJokerRule({ run }: MeldTerms): LocalizedText {
  return {
    en: 'A joker never leaves a run. If it is at one end, you may put the real card in its place and move the joker to either end.',
    es: `De ${formatWithArticle(run)} no se saca el comodín. Si está en un extremo, puedes poner la carta verdadera en su lugar y moverlo a cualquiera de los dos extremos.`,
  };
}

export function describeBuy({ extraCardCount }: BuyRules): LocalizedText {
  const cardNoun =
    extraCardCount === 1 ? { en: 'card', es: 'carta' } : { en: 'cards', es: 'cartas' };

  return {
    en: `To get the top discard you must buy it, on your turn or out of turn. It comes with **${extraCardCount} extra ${cardNoun.en}** from the stock. If it is your turn, you still make your normal draw.`,
    es: `Para llevarte el último descarte tienes que comprarlo, sea o no tu turno. Con él recibes **${extraCardCount} ${cardNoun.es} más** del mazo. Si es tu turno, además robas como siempre.`,
  };
}

export const CHIP_BUY_RULES: readonly LocalizedText[] = [
  { en: 'Each buy costs one chip.', es: 'Cada compra cuesta una ficha.' },
  {
    en: 'If several players want the card, it goes to the one whose turn comes soonest.',
    es: 'Si varios quieren la carta, se la lleva quien juega antes.',
  },
  {
    en: 'You cannot buy once you have laid down.',
    es: 'Después de bajarte ya no puedes comprar.',
  },
  {
    en: 'Only the card turned up at the deal is free: the first player may take it instead of drawing.',
    es: 'Solo es gratis la carta volteada en el reparto: quien empieza puede tomarla en lugar de robar.',
  },
];

export const CONTRACT_FIRST_RULE: LocalizedText = {
  en: 'To **lay down**, put the round’s exact contract face up on the table. From that same turn you may also lay more sets and runs, and **lay off**: add cards to melds on the table.',
  es: 'Para **bajarte**, pon boca arriba el contrato exacto de la ronda. Desde ese mismo turno puedes bajar otras combinaciones y **agregar cartas** a las que hay en la mesa.',
};

export const OWN_CONTRACT_RULE: LocalizedText = {
  en: 'To add to your own contract, wait until your next turn.',
  es: 'Para agregar a tu propio contrato, espera a tu siguiente turno.',
};

export const GOING_OUT_SECTION = createSection(HEADINGS.goingOut, {
  en: 'The round ends when someone has no cards left, with or without a last discard. If the stock runs out first, shuffle the discards into a new one.',
  es: 'La ronda termina cuando alguien se queda sin cartas, con o sin un último descarte. Si antes se acaba el mazo, baraja los descartes para formar otro.',
});

export const FRACTION_LABELS_NOTE: LocalizedText = {
  en: 'Some score sheets label the rounds 1/3, 2/3, 1/4 and so on: the number of sets, then the cards in each.',
  es: 'Algunas planillas llaman a las rondas 1/3, 2/3, 1/4, etc.: primero la cantidad de grupos y luego las cartas de cada uno.',
};
