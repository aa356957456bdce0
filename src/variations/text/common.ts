import type { LocalizedText } from '../../domain/language';

export const OVERVIEW: LocalizedText = {
  en: 'Each round has a **contract**: the melds that you must lay on the table before you can play any other card. The first to run out of cards wins the round, and the others score penalty points.',
  es: 'Cada ronda tiene un **contrato**: las combinaciones que debes bajar a la mesa antes de poder jugar otras cartas. Quien se queda primero sin cartas gana la ronda, y los demás suman puntos en contra.',
};

export const DECKS: LocalizedText = {
  en: 'Two 52-card decks and four jokers: 108 cards in all.',
  es: 'Dos barajas de 52 cartas y cuatro comodines: 108 cartas en total.',
};

export const JOKER_DEFINITION: LocalizedText = {
  en: 'A joker stands in for a card that you are missing.',
  es: 'El comodín reemplaza a una carta que te falta.',
};

export const NO_BUYING: LocalizedText = {
  en: 'There is no buying: you take cards only on your own turn.',
  es: 'No hay compras: solo tomas cartas en tu propio turno.',
};

export function describeDeal(dealtCardCount: number): LocalizedText {
  return {
    en: `Deal **${dealtCardCount} cards** to each player in every round. The rest go face down as the stock. Play goes counterclockwise.`,
    es: `En cada ronda se reparten **${dealtCardCount} cartas** a cada jugador. Las demás quedan boca abajo y forman el mazo. Se juega en sentido antihorario.`,
  };
}
