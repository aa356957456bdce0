import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { CARD_RANKS, getCardValue, type CardValues } from '../../../domain/cards';
import { addCard, deleteCard } from '../../../domain/roundEntry';
import { describePoints, getCardName } from '../../../i18n/gameText';
import { FunctionKeys, type FunctionKeyAreas } from './FunctionKeys';
import { Key, Keypad } from './Key';
import { useKeyActions } from './useKeyActions';

const columnCount = 5;

const FUNCTION_KEY_AREAS: FunctionKeyAreas = {
  backspace: { columnCount, column: 4, row: 2 },
  previous: { columnCount, column: 0, row: 3 },
  winner: { columnCount, column: 1, row: 3 },
  next: { columnCount, column: 2, row: 3 },
  done: { columnCount, column: 3, row: 3, columnSpan: 2 },
};

export function CardKeypad({ cardValues }: { cardValues: CardValues }) {
  const { t } = useTranslation();
  const { pressValueKey } = useKeyActions();
  return (
    <Keypad>
      {CARD_RANKS.map((rank, index) => (
        <Key
          key={rank}
          area={{ columnCount, column: index % columnCount, row: Math.floor(index / columnCount) }}
          label={getCardName(t, rank)}
          hint={describePoints(t, getCardValue(rank, cardValues))}
          onPress={() => pressValueKey((game) => addCard(game, rank, cardValues))}
        >
          <Text
            variant="title"
            maxFontSizeMultiplier={1.15}
            style={{ fontSize: rank === 'joker' ? 15 : 22, lineHeight: 25 }}
          >
            {getCardName(t, rank)}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.15}>
            +{getCardValue(rank, cardValues)}
          </Text>
        </Key>
      ))}
      <FunctionKeys
        areas={FUNCTION_KEY_AREAS}
        backspaceEdit={(game) => deleteCard(game, cardValues)}
      />
    </Keypad>
  );
}
