import type { Variation } from '../../domain/variation';
import { createTelefunkenHistory } from '../text/history';
import { joinBlocks } from '../text/markdown';
import { VENEZUELA } from './venezuela';

export const COLOMBIA: Variation = {
  ...VENEZUELA,
  id: 'co',
  name: { en: 'Colombia', es: 'Colombia' },
  rules: joinBlocks(
    {
      en: 'We found no written rules specific to Colombia, so this sheet follows the Telefunken rules recorded in Venezuela. Agree on your house rules before you deal.',
      es: 'No encontramos reglas escritas propias de Colombia, así que esta planilla sigue las del Telefunken de Venezuela. Acuerden las reglas de la casa antes de repartir.',
    },
    VENEZUELA.rules,
  ),
  history: createTelefunkenHistory({
    en: 'It is played in Colombia too, but reports from there are fewer, and we found no local rules on record.',
    es: 'También se juega en Colombia, pero hay menos testimonios y no encontramos reglas locales registradas.',
  }),
};
