import type { CardValues } from '../../domain/cards';
import type { LocalizedText } from '../../domain/language';
import { HEADINGS } from './headings';
import { createSection } from './markdown';

export const BONUS_LABEL: LocalizedText = { en: 'Bonus −50', es: 'Bono −50' };

export const BONUS_SECTION = createSection(BONUS_LABEL, {
  en: 'This row is optional. The starred player takes 50 points off their total. Agree beforehand how to earn it: some Telefunken tables give it for cutting exactly the cards needed for the deal, or you can play one extra round for it.',
  es: 'Esta fila es opcional. Quien recibe la estrella resta 50 puntos de su total. Acuerden antes cómo se gana: algunas mesas de Telefunken la dan por cortar las cartas justas para el reparto, o pueden jugarla en una ronda adicional.',
});

export function createScoringSection(
  { twoToNine, tenToKing, ace, joker }: CardValues,
  ...notes: LocalizedText[]
): LocalizedText {
  const twoToNineValue =
    twoToNine === 'face'
      ? { en: 'their face value', es: 'su número' }
      : { en: `${twoToNine} each`, es: `${twoToNine} cada una` };

  return createSection(
    HEADINGS.scoring,
    {
      en: `The player who goes out scores 0. The others add up the cards left in their hands: 2 to 9 count ${twoToNineValue.en}, 10 to K count ${tenToKing}, an ace ${ace} and a joker ${joker}. After the last round, the **lowest total wins**.`,
      es: `Quien se queda sin cartas anota 0. Los demás suman las que tienen en la mano: del 2 al 9 valen ${twoToNineValue.es}; del 10 a la K, ${tenToKing}; el as, ${ace}, y el comodín, ${joker}. Después de la última ronda, **gana el total más bajo**.`,
    },
    ...notes,
  );
}
