import { Text, View } from 'react-native';

import type { Suit } from '../../domain/cards';
import { LIGHT_COLORS } from '../../theme/colors';
import { FONTS } from '../../theme/typography';
import { getSuitColor, SuitIcon } from './SuitIcon';

const BASE_WIDTH = 220;
const BASE_HEIGHT = 142;

const FANNED_CARDS: readonly { suit: Suit; left: number; top: number; degrees: number }[] = [
  { suit: 'clubs', left: 19, top: 11, degrees: -20 },
  { suit: 'hearts', left: 67, top: 1, degrees: 0 },
  { suit: 'spades', left: 115, top: 11, degrees: 20 },
];

/** The three fanned sevens. The app icon and the splash image are rendered from it too. */
export function Logo({ width }: { width: number }) {
  const scale = width / BASE_WIDTH;
  return (
    <View aria-hidden style={{ width, height: BASE_HEIGHT * scale }}>
      {FANNED_CARDS.map(({ suit, left, top, degrees }) => (
        <View
          key={suit}
          style={{
            position: 'absolute',
            left: left * scale,
            top: top * scale,
            width: 86 * scale,
            height: 120 * scale,
            borderRadius: 10 * scale,
            backgroundColor: LIGHT_COLORS.surface,
            boxShadow: `0 ${2 * scale}px ${8 * scale}px rgba(0, 0, 0, 0.35)`,
            transform: [{ rotate: `${degrees}deg` }],
          }}
        >
          <CardFace suit={suit} scale={scale} />
        </View>
      ))}
    </View>
  );
}

function CardFace({ suit, scale }: { suit: Suit; scale: number }) {
  return (
    <>
      <View style={{ position: 'absolute', left: 9 * scale, top: 5 * scale, alignItems: 'center' }}>
        <Text
          allowFontScaling={false}
          style={{
            color: getSuitColor(suit),
            fontFamily: FONTS.display,
            fontSize: 26 * scale,
            lineHeight: 30 * scale,
          }}
        >
          7
        </Text>
        <SuitIcon suit={suit} size={17 * scale} />
      </View>
      <View style={{ position: 'absolute', right: 10 * scale, bottom: 12 * scale }}>
        <SuitIcon suit={suit} size={36 * scale} />
      </View>
    </>
  );
}
