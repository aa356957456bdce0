import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Button, IconButton } from '../../components/Button';
import { Fill, Row } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSession } from '../../stores/SessionContext';
import { MIN_TOUCH_SIZE, RADIUS, useWindowLayout } from '../../theme/layout';
import { getColor } from '../../theme/theme';

/** Visible from a failed write until the next successful one. */
export function NotSavedBanner() {
  const { t } = useTranslation();
  const { store, saveGame } = useSession();
  const hasSaveError = useStore(store, (state) => state.hasSaveError);
  const RetryButton = useWindowLayout().hasLargeText ? IconButton : Button;
  if (!hasSaveError) return null;

  return (
    <Banner>
      <Icon icon={TriangleAlert} color="dangerText" size={20} />
      <Fill>
        <Text variant="label" color="dangerText">
          {t('sheet.notSaved')}
        </Text>
      </Fill>
      <RetryButton
        label={t('common.retry')}
        icon={RefreshCw}
        variant="plain"
        style={{ minHeight: MIN_TOUCH_SIZE }}
        onPress={saveGame}
      />
    </Banner>
  );
}

const Banner = styled(Row)`
  margin: 0px 8px 8px;
  padding-left: 16px;
  border-radius: ${RADIUS.key}px;
  background-color: ${getColor('redTint')};
`;
