import { LANGUAGES } from '../domain/language';
import { getVariation, VARIATIONS } from '.';

describe.each(LANGUAGES)('Markdown in %s', (language) => {
  describe.each(VARIATIONS)('for $id', ({ rules, history, dealtCardCount, bonusLabel }) => {
    const markdown = `${rules[language]}\n\n${history[language]}`;

    it('has no links, images or URLs', () => {
      expect(markdown).not.toMatch(/[[\]<>]|:\/\/|www\./);
    });

    it('has no tables, code, italics or unclosed bold', () => {
      expect(markdown.replace(/\*\*[^*\n]+\*\*/g, '')).not.toMatch(/[*_|`]/);
    });

    it('has only level-3 headings', () => {
      expect(markdown).not.toMatch(/^(?!### )#/m);
    });

    it('states the number of cards dealt', () => {
      expect(rules[language]).toMatch(new RegExp(`\\*\\*${dealtCardCount} (cards|cartas)\\*\\*`));
    });

    it('describes the bonus row as optional', () => {
      expect(rules[language].split(`### ${bonusLabel[language]}`)[1]).toMatch(/optional|opcional/);
    });
  });

  it.each(['ec', 've', 'bo', 'pe', 'co'] as const)('credits John McLeod for %s', (id) => {
    expect(getVariation(id).history[language]).toMatch(/John McLeod .* pagat\.com/);
  });

  it.each([
    ['ec', 1],
    ['ve', 1],
    ['bo', 1],
    ['pe', 0],
    ['co', 1],
    ['cl', 0],
  ] as const)('for %s mentions the fraction labels %i time(s)', (id, expectedCount) => {
    expect(getVariation(id).rules[language].match(/1\/3, 2\/3/g) ?? []).toHaveLength(expectedCount);
  });
});

describe('rules', () => {
  it('say that Colombia follows Venezuela', () => {
    const { en, es } = getVariation('co').rules;

    expect(en).toContain('follows the Telefunken rules recorded in Venezuela');
    expect(es).toContain('sigue las del Telefunken de Venezuela');
  });

  it('say that a full Carioca is longer', () => {
    const { en, es } = getVariation('cl').rules;

    expect(en).toContain('A full Carioca is longer');
    expect(es).toContain('Una partida completa de Carioca es más larga');
  });

  it('say that some Chilean tables count the joker as 50', () => {
    const { en, es } = getVariation('cl').rules;

    expect(en).toContain('joker as 50 instead of 30');
    expect(es).toContain('comodín vale 50 en vez de 30');
  });

  it('mention Peru’s six-contract version', () => {
    const { en, es } = getVariation('pe').rules;

    expect(en).toContain('has six contracts');
    expect(es).toContain('tiene seis contratos');
  });

  it('use feminine articles for the Bolivian set names', () => {
    expect(getVariation('bo').rules.es).toContain(
      'una trica; cuatro, una cuadra, y cinco, una quina',
    );
  });

  it('inflect the extra cards of a buy by count', () => {
    expect(getVariation('ec').rules.en).toContain('**2 extra cards**');
    expect(getVariation('ve').rules.en).toContain('**1 extra card**');
  });
});
