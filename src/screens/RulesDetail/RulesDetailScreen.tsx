import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/AppBar';
import { Flag } from '../../components/artwork/Flag';
import { Chip, WrappingRow } from '../../components/containers';
import { Screen, ScrollContent } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useLanguage } from '../../i18n/i18n';
import { listVariationFacts } from '../../i18n/variationText';
import type { ScreenProps } from '../../navigation/routes';
import { getVariation } from '../../variations';
import { CardValueTable } from './CardValueTable';
import { ContractList } from './ContractList';
import { RulesMarkdown } from './RulesMarkdown';

const SECTION_HEADING_STYLE = { marginTop: 12 };

export function RulesDetailScreen({ route }: ScreenProps<'RulesDetail'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const variation = getVariation(route.params.variationId);
  // The Markdown starts below the first screenful, so it renders after the screen has appeared.
  const isTextVisible = useDeferredValue(true, false);

  return (
    <Screen color="surface">
      <AppBar title={variation.name[language]} />
      <ScrollContent gap={8}>
        <WrappingRow $gap={6}>
          <Flag variationId={variation.id} />
          {listVariationFacts(t, variation).map((fact) => (
            <Chip key={fact}>
              <Text variant="secondary">{fact}</Text>
            </Chip>
          ))}
        </WrappingRow>
        <Heading style={SECTION_HEADING_STYLE}>{t('rules.contracts')}</Heading>
        <ContractList contracts={variation.contracts} />
        <Heading style={SECTION_HEADING_STYLE}>{t('rules.cardValues')}</Heading>
        <CardValueTable cardValues={variation.cardValues} />
        {isTextVisible && (
          <>
            <Heading style={SECTION_HEADING_STYLE}>{t('rules.howToPlay')}</Heading>
            <RulesMarkdown source={variation.rules[language]} />
            <Heading style={SECTION_HEADING_STYLE}>{t('rules.history')}</Heading>
            <RulesMarkdown source={variation.history[language]} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
