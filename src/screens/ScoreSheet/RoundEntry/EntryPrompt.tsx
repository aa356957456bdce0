import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { Chip, Fill, Row } from '../../../components/containers';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { CardRank } from '../../../domain/cards';
import { isRowComplete } from '../../../domain/progress';
import { toggleKeypadMode } from '../../../domain/roundEntry';
import { getDisplayName } from '../../../domain/seatNames';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getCardName } from '../../../i18n/gameText';
import { useGame } from '../../../stores/GameContext';
import { MIN_TOUCH_SIZE, useWindowLayout } from '../../../theme/layout';
import { capFontScale } from '../../../theme/typography';
import { useKeyActions } from './useKeyActions';

const COUNTED_CARDS_LINE_HEIGHT = 19;

interface EntryPromptProps {
  row: number;
  isCountingCards: boolean;
}

/** The line above the keypad: whose points these are, the counted cards, and the mode switch. */
export function EntryPrompt({ row, isCountingCards }: EntryPromptProps) {
  return (
    <Container>
      <Fill>
        <RowCompleteNotice row={row} />
        <FocusDescription />
      </Fill>
      <ModeSwitch isCountingCards={isCountingCards} />
    </Container>
  );
}

function RowCompleteNotice({ row }: { row: number }) {
  const { t } = useTranslation();
  const isComplete = useGame((game) => isRowComplete(game, row));
  useAnnouncement(isComplete ? t('entry.rowComplete') : null);
  if (!isComplete) return null;
  return (
    <Row $gap={4}>
      <Icon icon={Check} color="accent" size={14} />
      <Text variant="captionBold" color="accent" isScaleCapped>
        {t('entry.rowComplete')}
      </Text>
    </Row>
  );
}

function FocusDescription() {
  const { t } = useTranslation();
  const name = useGame(({ seats, focus }) => getDisplayName(seats, focus?.position ?? 0));
  const countedCards = useGame(({ focus }) => focus?.countedCards ?? []);
  const prompt = t('entry.prompt', { name });
  useAnnouncement(prompt);

  if (countedCards.length > 0) return <CountedCards name={name} countedCards={countedCards} />;
  return (
    <Text variant="strong" isScaleCapped>
      {prompt}
    </Text>
  );
}

/** Shows the end of a list that is longer than two lines; the rest scrolls. */
function CountedCards({ name, countedCards }: { name: string; countedCards: readonly CardRank[] }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const lineHeight = COUNTED_CARDS_LINE_HEIGHT * capFontScale(useWindowLayout().fontScale);
  const text = `${name}: ${countedCards.map((rank) => getCardName(t, rank)).join(' + ')}`;
  useAnnouncement(text);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={{ maxHeight: 2 * lineHeight, flexGrow: 0 }}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      <Text variant="label" isScaleCapped style={{ lineHeight: COUNTED_CARDS_LINE_HEIGHT }}>
        {text}
      </Text>
    </ScrollView>
  );
}

function ModeSwitch({ isCountingCards }: { isCountingCards: boolean }) {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  const { pressKey } = useKeyActions();
  const label = t(isCountingCards ? 'entry.keypad' : 'entry.countCards');
  return (
    <SwitchContainer label={label} onPress={() => pressKey(toggleKeypadMode)}>
      <Chip style={{ minHeight: 36, paddingHorizontal: 15 }}>
        <Icon icon={isCountingCards ? Grid : Calculator} size={18} />
        {!hasLargeText && <Text variant="name">{label}</Text>}
      </Chip>
    </SwitchContainer>
  );
}

const Container = styled(Row)`
  min-height: 54px;
  padding: 0px 3px 0px 9px;
`;

const SwitchContainer = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
`;
