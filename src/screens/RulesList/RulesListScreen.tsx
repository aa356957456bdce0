import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/AppBar';
import { Flag } from '../../components/artwork/Flag';
import { Fill, OutlinedCard, Row } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { ListItem } from '../../components/ListItem';
import { Screen, ScrollContent } from '../../components/Screen';
import { Heading, SectionLabel, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { VariationId } from '../../domain/variation';
import { joinLabelParts, joinUnbrokenDetails } from '../../i18n/format';
import { useLanguage } from '../../i18n/i18n';
import { listVariationFacts } from '../../i18n/variationText';
import type { ScreenProps } from '../../navigation/routes';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { getVariation, RELATED_GAMES, VARIATIONS, type RelatedGame } from '../../variations';

export function RulesListScreen({ navigation }: ScreenProps<'RulesList'>) {
  const { t } = useTranslation();
  const language = useLanguage();

  function openRules(variationId: VariationId) {
    navigation.navigate('RulesDetail', { variationId });
  }

  return (
    <Screen color="surface">
      <AppBar title={t('rules.title')} />
      <ScrollContent gap={8}>
        <SectionLabel>{t('rules.countries')}</SectionLabel>
        {VARIATIONS.map((variation) => {
          const facts = listVariationFacts(t, variation);
          return (
            <ListItem
              key={variation.id}
              label={joinLabelParts(variation.name[language], ...facts)}
              onPress={() => openRules(variation.id)}
            >
              <Flag variationId={variation.id} />
              <Fill>
                <Text variant="strong">{variation.name[language]}</Text>
                <Text variant="secondary" color="textMuted">
                  {joinUnbrokenDetails(facts)}
                </Text>
              </Fill>
              <Icon icon={ChevronRight} color="textMuted" size={20} />
            </ListItem>
          );
        })}
        <SectionLabel style={{ marginTop: 16 }}>{t('rules.relatedGames')}</SectionLabel>
        {RELATED_GAMES.map((game) => (
          <RelatedGameCard key={game.id} game={game} onOpen={() => openRules(game.variationId)} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

function RelatedGameCard({ game, onOpen }: { game: RelatedGame; onOpen(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const linkText = t('rules.countryLink', {
    country: getVariation(game.variationId).name[language],
  });
  return (
    <OutlinedCard $gap={4} style={{ paddingBottom: 4 }}>
      <Heading variant="titleSmall">{game.name[language]}</Heading>
      <Text variant="secondary" color="textMuted">
        {game.description[language]}
      </Text>
      <Touchable label={joinLabelParts(game.name[language], linkText)} onPress={onOpen}>
        <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
          <Flag variationId={game.variationId} />
          <Fill>
            <Text variant="label" color="accent">
              {linkText}
            </Text>
          </Fill>
          <Icon icon={ChevronRight} color="accent" size={20} />
        </Row>
      </Touchable>
    </OutlinedCard>
  );
}
