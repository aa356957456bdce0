import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { getSuitColor, SuitIcon } from '../../components/artwork/SuitIcon';
import { Row, WrappingRow } from '../../components/containers';
import { Text } from '../../components/Text';
import type { Card } from '../../domain/cards';
import { joinLabelParts } from '../../i18n/format';
import { LIGHT_COLORS } from '../../theme/colors';

export function ContractExample({ melds }: { melds: readonly (readonly Card[])[] }) {
  const { t } = useTranslation();
  const meldDescriptions = melds.map((meld) =>
    joinLabelParts(
      ...meld.map(({ rank, suit }) => t('cards.card', { rank, suit: t(`cards.${suit}`) })),
    ),
  );

  return (
    <WrappingRow
      accessible
      role="img"
      aria-label={t('rules.example', { cards: meldDescriptions.join('; ') })}
      style={{ maxWidth: '100%', marginLeft: 'auto', justifyContent: 'flex-end' }}
    >
      {melds.map((meld, meldIndex) => (
        <Row key={meldIndex} $gap={2}>
          {meld.map(({ rank, suit }, cardIndex) => (
            <CardFace key={cardIndex}>
              <Text
                variant="captionBold"
                allowFontScaling={false}
                style={{ color: getSuitColor(suit) }}
              >
                {rank}
              </Text>
              <SuitIcon suit={suit} size={11} />
            </CardFace>
          ))}
        </Row>
      ))}
    </WrappingRow>
  );
}

const CardFace = styled.View`
  width: 24px;
  height: 34px;
  align-items: center;
  border: 1px solid ${LIGHT_COLORS.border};
  border-radius: 4px;
  background-color: ${LIGHT_COLORS.surfaceRaised};
`;
