import { Fragment } from 'react';

import { Column, Divider, OutlinedCard, Row, WrappingRow } from '../../components/containers';
import { NumberBadge } from '../../components/NumberBadge';
import { Text } from '../../components/Text';
import type { Contract } from '../../domain/variation';
import { useLanguage } from '../../i18n/i18n';
import { ContractExample } from './ContractExample';

export function ContractList({ contracts }: { contracts: readonly Contract[] }) {
  const language = useLanguage();
  return (
    <OutlinedCard $gap={10} style={{ padding: 12 }}>
      {contracts.map(({ index, short, description, example }) => (
        <Fragment key={index}>
          {index > 1 && <Divider />}
          <Column $gap={6}>
            <WrappingRow>
              <Row style={{ maxWidth: '100%' }}>
                <NumberBadge value={index} />
                <Text variant="label" style={{ flexShrink: 1 }}>
                  {short[language]}
                </Text>
              </Row>
              <ContractExample melds={example} />
            </WrappingRow>
            <Text variant="secondary" color="textMuted">
              {description[language]}
            </Text>
          </Column>
        </Fragment>
      ))}
    </OutlinedCard>
  );
}
