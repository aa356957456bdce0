import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/AppBar';
import { OutlinedCard, Row } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionLabel, Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { LanguageToggle } from './LanguageToggle';

const SECTION_SPACING = { marginTop: 16 };

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen color="surface">
      <AppBar title={t('settings.title')} />
      <ScrollContent gap={10}>
        <SectionLabel>{t('settings.language')}</SectionLabel>
        <LanguageToggle />
        <SectionLabel style={SECTION_SPACING}>{t('settings.about')}</SectionLabel>
        <InfoCard
          icon={ShieldCheck}
          title={t('settings.privacyTitle')}
          text={t('settings.privacyMessage')}
        />
        <SectionLabel style={SECTION_SPACING}>{t('settings.credits')}</SectionLabel>
        <InfoCard
          icon={BookOpen}
          title={t('settings.rulesCreditTitle')}
          text={t('settings.rulesCredit')}
        />
        <InfoCard
          icon={Type}
          title={t('settings.fontsCreditTitle')}
          text={t('settings.fontsCredit')}
        />
        <Text variant="secondary" color="textMuted" isCentered style={SECTION_SPACING}>
          Bajada {appVersion}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function InfoCard({ icon, title, text }: { icon: LucideIcon; title: string; text: string }) {
  return (
    <OutlinedCard>
      <Row $gap={10}>
        <Icon icon={icon} />
        <Text variant="strong" style={{ flexShrink: 1 }}>
          {title}
        </Text>
      </Row>
      <Text color="textMuted">{text}</Text>
    </OutlinedCard>
  );
}
