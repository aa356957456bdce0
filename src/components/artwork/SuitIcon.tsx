import Svg, { Path } from 'react-native-svg';

import type { Suit } from '../../domain/cards';
import { LIGHT_COLORS } from '../../theme/colors';

const SUIT_PATHS: Record<Suit, string> = {
  clubs:
    'M12 1.5a4.8 4.8 0 0 0-3.9 7.6A4.8 4.8 0 1 0 11 16c-.1 2.8-.9 4.9-2.7 6.5h7.4C13.9 20.9 13.1 18.8 13 16a4.8 4.8 0 1 0 2.9-6.9A4.8 4.8 0 0 0 12 1.5Z',
  diamonds: 'M12 1.5Q15.5 7.5 20.5 12 15.5 16.5 12 22.5 8.5 16.5 3.5 12 8.5 7.5 12 1.5Z',
  hearts:
    'M12 22C7.5 16 2 12.6 2 7.9 2 4.9 4.3 2.6 7.1 2.6c2.1 0 3.9 1.2 4.9 3.4 1-2.2 2.8-3.4 4.9-3.4C19.7 2.6 22 4.9 22 7.9 22 12.6 16.5 16 12 22Z',
  spades:
    'M12 1.5C8.5 6.5 2.5 9.6 2.5 14.2c0 2.6 2 4.4 4.4 4.4 1.7 0 3.1-.8 4.1-2.2-.2 2.6-1 4.6-2.7 6.1h7.4C14 21 13.2 19 13 16.4c1 1.4 2.4 2.2 4.1 2.2 2.4 0 4.4-1.8 4.4-4.4C21.5 9.6 15.5 6.5 12 1.5Z',
};

/** Playing cards have a light face in both themes, so their colors ignore the theme. */
export function getSuitColor(suit: Suit): string {
  return suit === 'hearts' || suit === 'diamonds' ? LIGHT_COLORS.red : LIGHT_COLORS.text;
}

export function SuitIcon({ suit, size }: { suit: Suit; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={SUIT_PATHS[suit]} fill={getSuitColor(suit)} />
    </Svg>
  );
}
