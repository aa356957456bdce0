import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import type { PastGamesState } from '../../stores/pastGamesStore';

interface ListStatusProps {
  status: PastGamesState['status'];
  isEmpty: boolean;
  onRetry(): void;
}

/** The loading, error or empty state that follows the loaded games. */
export function ListStatus({ status, isEmpty, onRetry }: ListStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  switch (status) {
    case 'partial':
    case 'loading':
      return (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          color={colors.textMuted}
          size={isEmpty ? 'large' : 'small'}
          style={{ flexGrow: 1, padding: 16 }}
        />
      );
    case 'failed':
      return (
        <StateMessage
          icon={TriangleAlert}
          iconColor="dangerText"
          title={t('pastGames.errorTitle')}
          message={t('pastGames.errorMessage')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </StateMessage>
      );
    case 'complete':
      return (
        isEmpty && (
          <StateMessage
            icon={Trophy}
            iconColor="winnerIcon"
            title={t('pastGames.emptyTitle')}
            message={t('pastGames.emptyMessage')}
          />
        )
      );
  }
}
