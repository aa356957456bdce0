import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { BONUS_ROW } from '../../domain/game';
import type { Variation } from '../../domain/variation';
import { joinLabelParts } from '../../i18n/format';
import { getRowName, getRowTitle } from '../../i18n/gameText';
import { useLanguage } from '../../i18n/i18n';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { WrappingRow } from '../containers';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FixedLabel, getLabelPadding } from './FixedLabel';
import { GridCell } from './GridCell';
import { useGrid } from './GridContext';

interface RowLabelProps {
  variation: Variation;
  row: number;
  fill: ColorName;
  isIncomplete: boolean;
}

export const RowLabel = memo(function RowLabel({
  variation,
  row,
  fill,
  isIncomplete,
}: RowLabelProps) {
  const { t } = useTranslation();
  const { hasLargeCells, actions } = useGrid();
  const title = getRowTitle(variation, row, useLanguage());
  const roundName = row !== BONUS_ROW && getRowName(t, row);

  return (
    <FixedLabel fill={fill}>
      <Content
        label={joinLabelParts(roundName, title, isIncomplete && t('game.incomplete'))}
        style={getLabelPadding(hasLargeCells)}
        onPress={actions && (() => actions.openRow(row))}
      >
        <WrappingRow $gap={4}>
          {roundName && (
            <Text variant="caption" color="textMuted">
              {roundName}
            </Text>
          )}
          {isIncomplete && <Icon icon={CircleAlert} color="dangerText" size={15} />}
        </WrappingRow>
        <Text variant={hasLargeCells ? 'strong' : 'label'}>{title}</Text>
      </Content>
    </FixedLabel>
  );
});

const Content = styled(GridCell)`
  min-height: ${MIN_TOUCH_SIZE}px;
  flex-grow: 1;
  justify-content: center;
  padding-top: 3px;
  padding-bottom: 3px;
`;
