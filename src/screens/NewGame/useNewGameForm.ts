import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRange, replaceItem } from '../../domain/arrays';
import { MAX_SEAT_COUNT, type GameSetup } from '../../domain/game';
import { normalizeName } from '../../domain/seatNames';
import type { VariationId } from '../../domain/variation';
import { getDefaultName, listDefaultNames } from '../../i18n/gameText';

const DEFAULT_SEAT_COUNT = 4;
const DEFAULT_VARIATION_ID = 'ec';

export type NewGameForm = ReturnType<typeof useNewGameForm>;

/** `lastVariationId` may arrive after the first render; it applies until a variation is chosen. */
export function useNewGameForm(initialSetup?: GameSetup, lastVariationId?: VariationId) {
  const { t } = useTranslation();
  const [chosenVariationId, setVariationId] = useState(initialSetup?.variationId);
  const [seatCount, setSeatCount] = useState(initialSetup?.names.length ?? DEFAULT_SEAT_COUNT);
  // One entry per possible seat, so a name survives stepping the count down and up.
  const [initialTexts] = useState(() =>
    createRange(MAX_SEAT_COUNT).map(
      (position) => initialSetup?.names[position] ?? getDefaultName(t, position),
    ),
  );
  const [allTexts, setAllTexts] = useState(initialTexts);
  const defaultNames = useMemo(() => listDefaultNames(t), [t]);

  const texts = allTexts.slice(0, seatCount);
  const setup: GameSetup = {
    variationId: chosenVariationId ?? lastVariationId ?? DEFAULT_VARIATION_ID,
    names: texts.map((text, position) => normalizeName(text, getDefaultName(t, position))),
  };

  function findDefaultPosition(): number | null {
    const position = setup.names.findIndex((name) => defaultNames.includes(name));
    return position === -1 ? null : position;
  }

  return {
    /** The normalized values that Start submits. */
    setup,
    /** The field contents, one per seat. */
    texts,
    /** Every seat's default name, in every language. */
    defaultNames,
    hasEditedNames: setup.names.some((name, position) => name !== initialTexts[position]),
    setVariationId,
    setSeatCount,
    setText: (position: number, text: string) =>
      setAllTexts((previousTexts) => replaceItem(previousTexts, position, text)),
    /** Returns the position of the first seat that has a default name, if any. */
    findDefaultPosition,
  };
}
