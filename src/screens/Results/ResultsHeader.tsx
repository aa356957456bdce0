import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { Heading, Text } from '../../components/Text';
import type { FinishedGame } from '../../domain/game';
import type { DateFormatter } from '../../i18n/dateFormatter';
import { useLanguage } from '../../i18n/i18n';
import { getResultsDetails, getResultsHeadline } from '../../i18n/resultsText';
import { useWindowLayout } from '../../theme/layout';

const MAX_DISPLAY_HEADLINE_LENGTH = 36;

interface ResultsHeaderProps {
  game: FinishedGame;
  dateFormatter: DateFormatter;
}

export function ResultsHeader({ game, dateFormatter }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isShortLandscape, hasLargeText } = useWindowLayout();
  const headline = getResultsHeadline(t, game, language);
  const isCompact = hasLargeText || headline.length > MAX_DISPLAY_HEADLINE_LENGTH;

  return (
    <Column $gap={2} style={{ alignItems: 'center', paddingTop: 12, paddingBottom: 6 }}>
      {!isShortLandscape && <Icon icon={Trophy} color="gold" size={44} />}
      <Heading
        variant={isCompact ? 'title' : 'display'}
        color="gold"
        isCentered
        style={{ alignSelf: 'stretch' }}
      >
        {headline}
      </Heading>
      <Text variant="secondary" color="onBackgroundMuted" isCentered>
        {getResultsDetails(game, language, dateFormatter)}
      </Text>
    </Column>
  );
}
