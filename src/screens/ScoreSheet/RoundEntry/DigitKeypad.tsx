import { Text } from '../../../components/Text';
import { createRange } from '../../../domain/arrays';
import { deleteDigit, typeDigit } from '../../../domain/roundEntry';
import { FunctionKeys, type FunctionKeyAreas } from './FunctionKeys';
import { Key, Keypad, type KeyArea } from './Key';
import { useKeyActions } from './useKeyActions';

const columnCount = 4;

const DIGIT_KEYS: readonly { digit: number; area: KeyArea }[] = [
  ...createRange(9).map((index) => ({
    digit: index + 1,
    area: { columnCount, column: index % 3, row: Math.floor(index / 3) },
  })),
  { digit: 0, area: { columnCount, column: 1, row: 3 } },
];

const FUNCTION_KEY_AREAS: FunctionKeyAreas = {
  backspace: { columnCount, column: 3, row: 0 },
  winner: { columnCount, column: 3, row: 1, rowSpan: 2 },
  previous: { columnCount, column: 0, row: 3 },
  next: { columnCount, column: 2, row: 3 },
  done: { columnCount, column: 3, row: 3 },
};

export function DigitKeypad() {
  const { pressValueKey } = useKeyActions();
  return (
    <Keypad>
      {DIGIT_KEYS.map(({ digit, area }) => (
        <Key
          key={digit}
          area={area}
          label={String(digit)}
          onPress={() => pressValueKey((game) => typeDigit(game, digit))}
        >
          <Text variant="digitKey" isScaleCapped>
            {digit}
          </Text>
        </Key>
      ))}
      <FunctionKeys areas={FUNCTION_KEY_AREAS} backspaceEdit={deleteDigit} />
    </Keypad>
  );
}
