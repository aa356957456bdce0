import { VARIATION_IDS, type Variation, type VariationId } from '../domain/variation';
import { BOLIVIA } from './countries/bolivia';
import { CHILE } from './countries/chile';
import { COLOMBIA } from './countries/colombia';
import { ECUADOR } from './countries/ecuador';
import { PERU } from './countries/peru';
import { VENEZUELA } from './countries/venezuela';

export { RELATED_GAMES, type RelatedGame } from './relatedGames';
export { BONUS_LABEL } from './text/scoring';

const VARIATIONS_BY_ID: Record<VariationId, Variation> = {
  ec: ECUADOR,
  ve: VENEZUELA,
  bo: BOLIVIA,
  pe: PERU,
  co: COLOMBIA,
  cl: CHILE,
};

export function getVariation(id: VariationId): Variation {
  return VARIATIONS_BY_ID[id];
}

export const VARIATIONS: readonly Variation[] = VARIATION_IDS.map(getVariation);
