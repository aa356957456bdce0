import type { LocalizedText } from '../../domain/language';
import { joinSentences } from '../text/markdown';
import { formatWithArticle, type SpanishNoun } from '../text/terms';
import type { ContractDefinition } from './definition';
import { RUNS_OF_FOUR, TRIOS } from './examples';

const TRIO_DEFINITION: LocalizedText = {
  en: 'A trio is three cards of one rank.',
  es: 'Un trío son tres cartas del mismo número.',
};

/** Returns a hint that states the total number of cards in `example`. */
export function createCardCountHint(example: ContractDefinition['example']): LocalizedText {
  const cardCount = example.flat().length;

  return { en: `${cardCount} cards to lay down`, es: `${cardCount} cartas para bajarte` };
}

/**
 * Returns the contracts of rounds 1 to 6 in Peru and Chile.
 * `runDefinition` is the last sentence of each description that requires a run.
 */
export function createTrioAndRunContracts(
  run: SpanishNoun,
  runDefinition: LocalizedText,
): ContractDefinition[] {
  const oneRun = formatWithArticle(run);
  const requirements = [
    {
      trioCount: 2,
      runCount: 0,
      short: { en: '2 trios', es: '2 tríos' },
      instruction: { en: 'Lay down two trios.', es: 'Baja dos tríos.' },
    },
    {
      trioCount: 1,
      runCount: 1,
      short: { en: 'Trio + run', es: `Trío + ${run.singular}` },
      instruction: { en: 'Lay down one trio and one run.', es: `Baja un trío y ${oneRun}.` },
    },
    {
      trioCount: 0,
      runCount: 2,
      short: { en: '2 runs', es: `2 ${run.plural}` },
      instruction: { en: 'Lay down two runs.', es: `Baja dos ${run.plural}.` },
    },
    {
      trioCount: 3,
      runCount: 0,
      short: { en: '3 trios', es: '3 tríos' },
      instruction: { en: 'Lay down three trios.', es: 'Baja tres tríos.' },
    },
    {
      trioCount: 2,
      runCount: 1,
      short: { en: '2 trios + run', es: `2 tríos + ${run.singular}` },
      instruction: { en: 'Lay down two trios and one run.', es: `Baja dos tríos y ${oneRun}.` },
    },
    {
      trioCount: 1,
      runCount: 2,
      short: { en: 'Trio + 2 runs', es: `Trío + 2 ${run.plural}` },
      instruction: {
        en: 'Lay down one trio and two runs.',
        es: `Baja un trío y dos ${run.plural}.`,
      },
    },
  ];

  return requirements.map(({ trioCount, runCount, short, instruction }) => {
    const example = [...TRIOS.slice(0, trioCount), ...RUNS_OF_FOUR.slice(0, runCount)];

    return {
      short,
      hint: createCardCountHint(example),
      description: joinSentences(instruction, runCount > 0 ? runDefinition : TRIO_DEFINITION),
      example,
    };
  });
}
