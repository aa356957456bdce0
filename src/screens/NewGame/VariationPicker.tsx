import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Flag } from '../../components/artwork/Flag';
import { Column, Fill, WrappingRow } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { ListItem } from '../../components/ListItem';
import { SectionLabel, Text } from '../../components/Text';
import type { VariationId } from '../../domain/variation';
import { joinLabelParts, joinUnbrokenDetails } from '../../i18n/format';
import { useLanguage } from '../../i18n/i18n';
import { useWindowLayout } from '../../theme/layout';
import { getVariation, VARIATIONS } from '../../variations';

const MIN_OPTION_WIDTH = 136;

interface VariationPickerProps {
  selectedId: VariationId;
  onSelect(variationId: VariationId): void;
}

export const VariationPicker = memo(function VariationPicker({
  selectedId,
  onSelect,
}: VariationPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowLayout();
  const contractTitles = getVariation(selectedId).contracts.map(({ short }) => short[language]);

  return (
    <Column>
      <SectionLabel>{t('newGame.variation')}</SectionLabel>
      <WrappingRow role="radiogroup" aria-label={t('newGame.variation')}>
        {VARIATIONS.map(({ id, name, gameName }) => (
          <Option
            key={id}
            role="radio"
            label={joinLabelParts(name[language], gameName)}
            aria-checked={id === selectedId}
            style={{ minWidth: MIN_OPTION_WIDTH * Math.max(fontScale, 1) }}
            onPress={() => onSelect(id)}
          >
            <Flag variationId={id} />
            <Fill>
              <Text variant="label">{name[language]}</Text>
              <Text variant="caption" color="textMuted">
                {gameName}
              </Text>
            </Fill>
            {id === selectedId && (
              <CheckPosition>
                <Icon icon={Check} color="primary" size={16} />
              </CheckPosition>
            )}
          </Option>
        ))}
      </WrappingRow>
      <Text variant="secondary" color="textMuted">
        {joinUnbrokenDetails(contractTitles)}
      </Text>
    </Column>
  );
});

const Option = styled(ListItem)`
  min-height: 62px;
  flex-grow: 1;
  flex-basis: 40%;
  gap: 8px;
`;

// Out of the flow, so that the name keeps the full width on a narrow phone.
const CheckPosition = styled.View`
  position: absolute;
  top: 5px;
  right: 7px;
`;
