import type { LocalizedText } from '../domain/language';
import type { VariationId } from '../domain/variation';
import { CHILE } from './countries/chile';

/** A game that has no variation of its own and is scored on the sheet of `variationId`. */
export interface RelatedGame {
  id: string;
  name: LocalizedText;
  /** Plain text. */
  description: LocalizedText;
  variationId: VariationId;
}

const { dealtCardCount, cardValues } = CHILE;

export const RELATED_GAMES: readonly RelatedGame[] = [
  {
    id: 'continental',
    name: { en: 'Continental', es: 'Continental' },
    description: {
      en: `Use the Chile sheet, which has the same seven contracts. The deal usually grows from 7 to 13 cards, so ignore the ${dealtCardCount} that the sheet shows. A joker is usually worth 50, but Count cards gives it ${cardValues.joker}, so type those scores yourself.`,
      es: `Usa la planilla de Chile, que tiene los mismos siete contratos. El reparto suele subir de 7 a 13 cartas, así que ignora las ${dealtCardCount} que indica la planilla. El comodín suele valer 50, pero en «Contar cartas» vale ${cardValues.joker}: escribe tú esos puntos.`,
    },
    variationId: CHILE.id,
  },
  {
    id: 'loba',
    name: { en: 'Contract Loba', es: 'Loba por contratos' },
    description: {
      en: `For Central American Loba, use the first six rounds of the Chile sheet and check that the contracts match yours. Deal 11 cards, not the ${dealtCardCount} that the sheet shows. Count cards uses Chile’s values, so agree on yours first. Argentine Loba has no contracts and does not fit this sheet.`,
      es: `Para la Loba centroamericana, usa las primeras seis rondas de la planilla de Chile y revisa que los contratos coincidan con los tuyos. Reparte 11 cartas, no las ${dealtCardCount} que indica la planilla. «Contar cartas» usa los valores de Chile, así que acuerden antes los suyos. La Loba argentina no tiene contratos y no se ajusta a esta planilla.`,
    },
    variationId: CHILE.id,
  },
];
