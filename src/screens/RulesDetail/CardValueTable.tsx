import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { OutlinedCard, WrappingRow } from '../../components/containers';
import { Score } from '../../components/Score';
import { Text } from '../../components/Text';
import type { CardValues } from '../../domain/cards';
import { joinLabelParts } from '../../i18n/format';
import { describePoints } from '../../i18n/gameText';
import { useWindowLayout } from '../../theme/layout';

export function CardValueTable({ cardValues }: { cardValues: CardValues }) {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  const entries = [
    { name: '2–9', value: cardValues.twoToNine },
    { name: '10–K', value: cardValues.tenToKing },
    { name: t('cards.ace'), value: cardValues.ace },
    { name: t('cards.joker'), value: cardValues.joker },
  ];

  return (
    <WrappingRow $gap={6} style={{ alignItems: 'stretch' }}>
      {entries.map(({ name, value }) => (
        <Entry
          key={name}
          accessible
          aria-label={joinLabelParts(
            name,
            value === 'face' ? t('rules.faceValue') : describePoints(t, value),
          )}
          style={{ flexBasis: hasLargeText ? '40%' : '20%' }}
        >
          <Text variant="name">{name}</Text>
          {value === 'face' ? (
            <Text
              variant="captionBold"
              color="accent"
              isCentered
              style={{ marginVertical: 'auto' }}
            >
              {t('rules.faceValue')}
            </Text>
          ) : (
            <Score points={value} />
          )}
        </Entry>
      ))}
    </WrappingRow>
  );
}

const Entry = styled(OutlinedCard)`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  padding: 8px 2px 4px;
`;
