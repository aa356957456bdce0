import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Logo } from '../../components/artwork/Logo';
import { Button } from '../../components/Button';
import { Column, WrappingRow } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { Screen, ScrollContent } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../navigation/routes';
import { useActiveGameStore } from '../../stores/appStores';
import { useWindowLayout } from '../../theme/layout';
import { ResumeCard } from './ResumeCard';

const SECONDARY_LINKS = [
  { routeName: 'RulesList', icon: BookOpen, labelKey: 'rules.title' },
  { routeName: 'PastGames', icon: History, labelKey: 'pastGames.title' },
  { routeName: 'Settings', icon: Settings, labelKey: 'settings.title' },
] as const;

const TITLE_HEIGHT = 130;

/** The logo takes the height that the controls leave, and is left out below 64 points wide. */
function getLogoWidth(freeHeight: number): number | null {
  const width = Math.min(freeHeight * 1.3, 220);
  return width < 64 ? null : width;
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { height, fontScale, isShortLandscape } = useWindowLayout();
  const session = useActiveGameStore((state) => state.session);
  const controlsHeight = session ? 430 : 190;
  const logoWidth = getLogoWidth(
    height - TITLE_HEIGHT - (isShortLandscape ? 60 : controlsHeight * fontScale),
  );

  return (
    <Screen color="background">
      <ScrollContent
        alwaysBounceVertical={false}
        contentContainerStyle={isShortLandscape && { flexDirection: 'row', maxWidth: 800 }}
      >
        <Brand>
          {logoWidth && <Logo width={logoWidth} />}
          <Heading variant="displayLarge" color="onBackground" isScaleCapped>
            Bajada
          </Heading>
          <Text color="onBackgroundMuted" isCentered>
            {t('home.subtitle')}
          </Text>
        </Brand>
        <Column $gap={12} style={isShortLandscape && { width: '60%', justifyContent: 'center' }}>
          {session && (
            <ResumeCard session={session} onResume={() => navigation.navigate('ScoreSheet')} />
          )}
          <Button
            label={t('newGame.title')}
            icon={Plus}
            variant={session ? 'secondaryOnBackground' : 'primaryOnBackground'}
            onPress={() => navigation.navigate('NewGame')}
          />
          <WrappingRow>
            {SECONDARY_LINKS.map(({ routeName, icon, labelKey }) => (
              <Link
                key={routeName}
                label={t(labelKey)}
                onPress={() => navigation.navigate(routeName)}
              >
                <Icon icon={icon} color="onBackground" />
                <Text variant="secondary" color="onBackground">
                  {t(labelKey)}
                </Text>
              </Link>
            ))}
          </WrappingRow>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const Brand = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  padding: 8px 0px;
`;

const Link = styled(Touchable)`
  min-width: 30%;
  min-height: 56px;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 4px;
`;
