import { RELATED_GAMES } from '.';

describe('related games', () => {
  it('map Continental and Loba to the Chile sheet', () => {
    expect(RELATED_GAMES).toMatchObject([
      { id: 'continental', variationId: 'cl' },
      { id: 'loba', variationId: 'cl' },
    ]);
  });

  it('say that Argentine Loba does not fit', () => {
    const description = RELATED_GAMES.find(({ id }) => id === 'loba')?.description;

    expect(description?.en).toMatch(/Argentine Loba .* does not fit/);
    expect(description?.es).toMatch(/Loba argentina .* no se ajusta/);
  });
});
