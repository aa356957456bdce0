import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Row, WrappingRow } from '../../../components/containers';
import { Icon } from '../../../components/Icon';
import { Heading, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getItem } from '../../../domain/arrays';
import { BONUS_ROW, getRowCells } from '../../../domain/game';
import { getRowStatus } from '../../../domain/progress';
import { undoEdit } from '../../../domain/roundEntry';
import type { Variation } from '../../../domain/variation';
import { joinDetails } from '../../../i18n/format';
import { getRowName } from '../../../i18n/gameText';
import { useLanguage } from '../../../i18n/i18n';
import { useGame } from '../../../stores/GameContext';
import { MIN_TOUCH_SIZE, useWindowLayout } from '../../../theme/layout';
import { useKeyActions } from './useKeyActions';

interface EntryHeaderProps {
  variation: Variation;
  row: number;
  title: string;
  onClear(): void;
}

export function EntryHeader({ variation, row, title, onClear }: EntryHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowLayout();
  const subtitle =
    row === BONUS_ROW
      ? t('entry.bonusHint')
      : joinDetails(getRowName(t, row), getItem(variation.contracts, row - 1).hint[language]);

  return (
    <Container>
      <Titles style={{ flexBasis: 120 * fontScale }}>
        <Heading>{title}</Heading>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </Titles>
      <HeaderActions row={row} onClear={onClear} />
    </Container>
  );
}

function HeaderActions({ row, onClear }: Pick<EntryHeaderProps, 'row' | 'onClear'>) {
  const { t } = useTranslation();
  const { pressKey } = useKeyActions();
  const canUndo = useGame((game) => game.undoSteps.length > 0);
  const canClear = useGame((game) => getRowStatus(getRowCells(game, row)) !== 'empty');
  return (
    <Row $gap={4}>
      <HeaderAction
        label={t('entry.undo')}
        icon={Undo}
        disabled={!canUndo}
        onPress={() => pressKey(undoEdit)}
      />
      <HeaderAction
        label={t('entry.clearRow')}
        icon={Eraser}
        disabled={!canClear}
        onPress={onClear}
      />
    </Row>
  );
}

interface HeaderActionProps {
  label: string;
  icon: LucideIcon;
  disabled: boolean;
  onPress(): void;
}

function HeaderAction({ icon, ...props }: HeaderActionProps) {
  return (
    <ActionContainer {...props}>
      <Icon icon={icon} />
      <Text variant="caption" color="textMuted" isScaleCapped>
        {props.label}
      </Text>
    </ActionContainer>
  );
}

const Container = styled(WrappingRow)`
  justify-content: flex-end;
  gap: 4px;
  padding: 2px 3px 8px 9px;
`;

const Titles = styled.View`
  flex-grow: 1;
`;

const ActionContainer = styled(Touchable)`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 0px 3px;
`;
