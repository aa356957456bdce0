import Star from 'lucide-react-native/icons/star';
import { useTheme } from 'styled-components/native';

import { formatPoints } from '../i18n/format';
import { Icon } from './Icon';
import { Text } from './Text';

interface ScoreProps {
  points: number;
  isWinner?: boolean;
  isLarge?: boolean;
  /** Inverts the digits, like selected text. */
  isSelected?: boolean;
}

/** A cell's value, preceded by the winner's star. The parent lays both out in a row. */
export function Score({ points, isWinner, isLarge, isSelected }: ScoreProps) {
  const { colors } = useTheme();
  // The star shrinks beside "−50", which is the widest value.
  const starSize = (isLarge ? 20 : 16) - (points < 0 ? 3 : 0);
  return (
    <>
      {isWinner && <Icon icon={Star} color="winnerIcon" size={starSize} isFilled />}
      <Text
        variant={isLarge ? 'scoreLarge' : 'score'}
        color={isSelected ? 'surfaceRaised' : 'accent'}
        isScaleCapped
        style={
          isSelected && { backgroundColor: colors.accent, borderRadius: 6, overflow: 'hidden' }
        }
      >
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
