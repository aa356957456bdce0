import type { LocalizedText } from '../../domain/language';
import { joinBlocks } from './markdown';

export const CONTRACT_RUMMY_HISTORY: LocalizedText = {
  en: 'Contract rummy took shape in the 1930s, influenced by contract bridge. Its earliest form is believed to be Ruth Armson’s Zioncheck. It is a folk game, and each group keeps its own rules and names.',
  es: 'El rummy por contratos tomó forma en los años treinta del siglo XX, por influencia del bridge. Se cree que su primera versión fue el Zioncheck, de Ruth Armson. Es un juego popular, y cada grupo conserva sus propias reglas y nombres.',
};

const TELEFUNKEN_HISTORY: LocalizedText = {
  en: 'It is said that Telefunken came to South America around the Second World War, with people who had left Germany. It shares its name with a radio and television company founded in Berlin in 1903, though any link between them is a guess. Today it is played mostly in Venezuela, Ecuador, Peru and Bolivia.',
  es: 'Se dice que el Telefunken llegó a Sudamérica en la época de la Segunda Guerra Mundial, con personas que dejaron Alemania. Se llama igual que una empresa de radio y televisión fundada en Berlín en 1903, aunque cualquier relación entre ambos es una suposición. Hoy se juega sobre todo en Venezuela, Ecuador, Perú y Bolivia.',
};

const TELEFUNKEN_CREDIT: LocalizedText = {
  en: 'These rules are based on players’ reports collected by John McLeod at pagat.com.',
  es: 'Estas reglas se basan en testimonios de jugadores recopilados por John McLeod en pagat.com.',
};

export function createTelefunkenHistory(localDetail: LocalizedText): LocalizedText {
  return joinBlocks(CONTRACT_RUMMY_HISTORY, TELEFUNKEN_HISTORY, localDetail, TELEFUNKEN_CREDIT);
}
