import type { LocalizedText } from '../../domain/language';
import { joinSentences } from '../text/markdown';
import {
  capitalizeFirstLetter,
  formatPureTrio,
  formatWithArticle,
  type MeldTerms,
  type SetSize,
} from '../text/terms';
import type { ContractDefinition } from './definition';
import { PURE_TRIO, SETS_OF_FIVE, SETS_OF_FOUR, TRIOS } from './examples';

interface JokerRule {
  hint: LocalizedText;
  description: LocalizedText;
}

export const JOKER_RULES = {
  none: {
    hint: { en: 'No jokers', es: 'Sin comodines' },
    description: { en: 'No jokers are allowed.', es: 'No se permiten comodines.' },
  },
  onePerContract: {
    hint: { en: 'One joker at most', es: 'Máximo un comodín' },
    description: {
      en: 'The contract may hold one joker at most.',
      es: 'El contrato admite un comodín como máximo.',
    },
  },
  onePerSet: {
    hint: { en: 'Up to one joker per set', es: 'Máx. 1 comodín por grupo' },
    description: { en: 'Each may hold one joker.', es: 'Cada grupo admite un comodín.' },
  },
} satisfies Record<string, JokerRule>;

const EXAMPLES_BY_SIZE = { 3: TRIOS, 4: SETS_OF_FOUR, 5: SETS_OF_FIVE };

export function createPureTrioContract({ setsBySize }: MeldTerms): ContractDefinition {
  return {
    short: { en: 'Pure trio', es: capitalizeFirstLetter(formatPureTrio(setsBySize[3])) },
    hint: { en: '3 suits, no joker', es: '3 palos, sin comodín' },
    description: {
      en: 'Lay down three cards of one rank in three different suits, with no joker.',
      es: 'Baja tres cartas del mismo número y de tres palos distintos, sin comodín.',
    },
    example: [PURE_TRIO],
  };
}

export function createOneSetContract(
  { setsBySize }: MeldTerms,
  setSize: Exclude<SetSize, 3>,
  jokerRule: JokerRule = JOKER_RULES.onePerContract,
): ContractDefinition {
  const noun = setsBySize[setSize];

  return {
    short: { en: `Set of ${setSize}`, es: capitalizeFirstLetter(noun.singular) },
    hint: jokerRule.hint,
    description: joinSentences(
      {
        en: `Lay down ${setSize} cards of one rank.`,
        es: `Baja ${formatWithArticle(noun)}: ${setSize} cartas del mismo número.`,
      },
      jokerRule.description,
    ),
    example: EXAMPLES_BY_SIZE[setSize].slice(0, 1),
  };
}

export function createTwoSetsContract(
  { setsBySize }: MeldTerms,
  setSize: SetSize,
  jokerRule: JokerRule = JOKER_RULES.onePerSet,
): ContractDefinition {
  const { plural } = setsBySize[setSize];

  return {
    short: { en: setSize === 3 ? '2 trios' : `2 sets of ${setSize}`, es: `2 ${plural}` },
    hint: jokerRule.hint,
    description: joinSentences(
      {
        en: `Lay down two sets, each with ${setSize} cards of one rank.`,
        es: `Baja dos ${plural}: dos grupos de ${setSize} cartas del mismo número.`,
      },
      jokerRule.description,
    ),
    example: EXAMPLES_BY_SIZE[setSize].slice(0, 2),
  };
}

/** Returns the contracts of rounds 1 to 6 in Venezuela, Colombia and Bolivia. */
export function createSetContracts(terms: MeldTerms): ContractDefinition[] {
  return [
    createPureTrioContract(terms),
    createTwoSetsContract(terms, 3),
    createOneSetContract(terms, 4),
    createTwoSetsContract(terms, 4),
    createOneSetContract(terms, 5),
    createTwoSetsContract(terms, 5),
  ];
}
