import { useTranslation } from 'react-i18next';

import { Chip, WrappingRow } from '../../components/containers';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listDistinctNames } from '../../domain/seatNames';
import type { RecentSetups } from './useRecentSetups';

const MAX_CHIP_COUNT = 10;
const CHIP_HIT_SLOP = { top: 10, bottom: 10, left: 4, right: 4 };

interface RecentNamesProps {
  recentSetups: RecentSetups;
  excludedNames: readonly string[];
  /** Undefined while no seat can take a name, which disables the chips. */
  onSelect?(name: string): void;
}

export function RecentNames({ recentSetups, excludedNames, onSelect }: RecentNamesProps) {
  const { t } = useTranslation();
  const names = listDistinctNames(
    recentSetups.setups.flatMap((setup) => setup.names),
    excludedNames,
  ).slice(0, MAX_CHIP_COUNT);

  if (recentSetups.hasFailed) {
    return (
      <WrappingRow>
        <Text variant="secondary" color="textMuted">
          {t('newGame.recentFailed')}
        </Text>
        <ChipButton
          label={t('common.retry')}
          text={t('common.retry')}
          onPress={recentSetups.retry}
        />
      </WrappingRow>
    );
  }

  if (names.length === 0) return null;
  return (
    <WrappingRow style={{ rowGap: 14, paddingVertical: 6 }}>
      <Text variant="secondary" color="textMuted">
        {t('newGame.recent')}
      </Text>
      {names.map((name) => (
        <ChipButton
          key={name}
          label={t('newGame.addRecentName', { name })}
          text={name}
          onPress={onSelect && (() => onSelect(name))}
        />
      ))}
    </WrappingRow>
  );
}

function ChipButton({ label, text, onPress }: { label: string; text: string; onPress?(): void }) {
  return (
    <Touchable
      label={label}
      hitSlop={CHIP_HIT_SLOP}
      disabled={!onPress}
      style={{ maxWidth: '100%' }}
      onPress={onPress}
    >
      <Chip>
        <Text variant="secondary" numberOfLines={1}>
          {text}
        </Text>
      </Chip>
    </Touchable>
  );
}
