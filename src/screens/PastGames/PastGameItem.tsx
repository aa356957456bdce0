import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '../../components/artwork/Flag';
import { Column, Fill, Row } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { ListItem } from '../../components/ListItem';
import { Text } from '../../components/Text';
import type { FinishedGame } from '../../domain/game';
import { areContractRowsComplete, countCompleteRows } from '../../domain/progress';
import type { DateFormatter } from '../../i18n/dateFormatter';
import { joinDetails, joinLabelParts } from '../../i18n/format';
import { formatWinnerNames } from '../../i18n/gameText';
import { useLanguage } from '../../i18n/i18n';
import { getResultsHeadline } from '../../i18n/resultsText';
import { useWindowLayout } from '../../theme/layout';
import { getVariation } from '../../variations';
import { SwipeToDelete } from './SwipeToDelete';

interface PastGameItemProps {
  game: FinishedGame;
  dateFormatter: DateFormatter;
  onOpen(game: FinishedGame): void;
  onDelete(game: FinishedGame): void;
}

export const PastGameItem = memo(function PastGameItem({
  game,
  dateFormatter,
  onOpen,
  onDelete,
}: PastGameItemProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hasLargeText } = useWindowLayout();
  const country = getVariation(game.variationId).name[language];
  const size = areContractRowsComplete(game)
    ? t('game.players', { count: game.seats.length })
    : t('game.progress', { count: countCompleteRows(game) });
  const date = dateFormatter.formatShortDate(game.finishedAt);
  const time = dateFormatter.formatTime(game.finishedAt);

  return (
    <SwipeToDelete onOpen={() => onOpen(game)} onDelete={() => onDelete(game)}>
      {(onPress) => (
        <ListItem
          label={joinLabelParts(getResultsHeadline(t, game, language), country, size, date, time)}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(game)}
          onPress={onPress}
        >
          <Flag variationId={game.variationId} />
          <Fill>
            <Row $gap={6}>
              <Icon icon={Trophy} color="winnerIcon" size={16} />
              <Text variant="strong" style={{ flexShrink: 1 }}>
                {formatWinnerNames(game, language)}
              </Text>
            </Row>
            <DetailText text={joinDetails(country, size)} />
            {hasLargeText && <DetailText text={joinDetails(date, time)} />}
          </Fill>
          {!hasLargeText && (
            <Column $gap={2} style={{ alignItems: 'flex-end' }}>
              <DetailText text={date} />
              <DetailText text={time} />
            </Column>
          )}
        </ListItem>
      )}
    </SwipeToDelete>
  );
});

function DetailText({ text }: { text: string }) {
  return (
    <Text variant="secondary" color="textMuted">
      {text}
    </Text>
  );
}
