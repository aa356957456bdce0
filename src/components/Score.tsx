import Star from 'lucide-react-native/icons/star';

import { formatPoints } from '../i18n/format';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

interface ScoreProps {
  points: number;
  isWinner?: boolean;
  isLarge?: boolean;
  /** Replaces the colors of both the star and the digits. */
  color?: ColorName;
}

/** A cell's value, preceded by the winner's star. The parent lays both out in a row. */
export function Score({ points, isWinner, isLarge, color }: ScoreProps) {
  // The star shrinks beside "−50", which is the widest value.
  const starSize = (isLarge ? 20 : 17) - (points < 0 ? 5 : 0);
  return (
    <>
      {isWinner && <Icon icon={Star} color={color ?? 'winnerIcon'} size={starSize} isFilled />}
      <Text variant={isLarge ? 'scoreLarge' : 'score'} color={color ?? 'accent'} isScaleCapped>
        {formatPoints(points)}
      </Text>
    </>
  );
}

/** Stands in for the value of a cell that still needs one. */
export function MissingScore() {
  return (
    <Text color="textMuted" isScaleCapped>
      –
    </Text>
  );
}
