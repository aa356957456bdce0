import { useEffect, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import { getItem } from '../../src/domain/arrays';
import type { Game } from '../../src/domain/game';
import type { AppServices } from '../../src/services/AppServices';
import type { GameRepository } from '../../src/storage/GameRepository';

/** The benchmark's baseline: one key, one number, and the database write of one digit. */
export function BareKeyScreen({ services }: { services: AppServices }) {
  const [storage, setStorage] = useState<{ repository: GameRepository; game: Game | null }>();
  const [points, setPoints] = useState(0);

  useEffect(() => {
    void services.openGameRepository().then(async (repository) => {
      setStorage({ repository, game: await repository.getActiveGame() });
    });
  }, [services]);

  if (!storage?.game) return null;
  const { repository, game } = storage;

  function incrementPoints() {
    const nextPoints = (points + 1) % 1000;
    setPoints(nextPoints);
    const seatId = getItem(game.seats, 0).id;
    void repository.saveChanges(
      {
        gameId: game.id,
        firstDealerPosition: 0,
        focus: { row: 1, position: 0, isAppending: true, keypadMode: 'digits', countedCards: [] },
        seats: [],
        cells: [{ row: 1, seatId, points: nextPoints, isWinner: false }],
      },
      services.getTimestamp(),
    );
  }

  return (
    <View style={{ flex: 1, gap: 24, padding: 24, backgroundColor: 'white' }}>
      <Text style={{ fontSize: 24 }}>{points}</Text>
      <Pressable
        role="button"
        aria-label="1"
        style={({ pressed }) => ({
          padding: 16,
          backgroundColor: 'silver',
          opacity: pressed ? 0.6 : 1,
        })}
        onPress={incrementPoints}
      >
        <Text style={{ fontSize: 27 }}>1</Text>
      </Pressable>
    </View>
  );
}
