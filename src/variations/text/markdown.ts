import type { LocalizedText } from '../../domain/language';

function joinTexts(texts: readonly LocalizedText[], separator: string, prefix = ''): LocalizedText {
  return {
    en: texts.map((text) => prefix + text.en).join(separator),
    es: texts.map((text) => prefix + text.es).join(separator),
  };
}

export function joinSentences(...sentences: LocalizedText[]): LocalizedText {
  return joinTexts(sentences, ' ');
}

/** Joins Markdown `blocks` (paragraphs, lists or sections) with blank lines. */
export function joinBlocks(...blocks: LocalizedText[]): LocalizedText {
  return joinTexts(blocks, '\n\n');
}

export function createList(...items: LocalizedText[]): LocalizedText {
  return joinTexts(items, '\n', '- ');
}

/** Returns `heading` as a level-3 heading, followed by `blocks`. */
export function createSection(heading: LocalizedText, ...blocks: LocalizedText[]): LocalizedText {
  return joinBlocks({ en: `### ${heading.en}`, es: `### ${heading.es}` }, ...blocks);
}
