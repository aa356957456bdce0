import type { TFunction } from 'i18next';

import type { Variation } from '../domain/variation';

/** Returns ["Telefunken", "11 cards", "12 buys"]. */
export function listVariationFacts(t: TFunction, variation: Variation): string[] {
  const { gameName, dealtCardCount, buyRules } = variation;
  return [
    gameName,
    t('rules.dealtCards', { count: dealtCardCount }),
    buyRules ? t('rules.buyLimit', { count: buyRules.limit }) : t('rules.noBuys'),
  ];
}
