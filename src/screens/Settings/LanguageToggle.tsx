import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { LANGUAGES, type Language, type LocalizedText } from '../../domain/language';
import { useLanguage } from '../../i18n/i18n';
import { useServices } from '../../services/ServicesContext';
import { writeLanguage } from '../../storage/languagePreference';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/layout';
import { getColor } from '../../theme/theme';

/** Each language is named in itself, whatever the current one. */
const LANGUAGE_NAMES: LocalizedText = { en: 'English', es: 'Español' };

export function LanguageToggle() {
  const { t, i18n } = useTranslation();
  const currentLanguage = useLanguage();
  const { settingsStorage } = useServices();

  function selectLanguage(language: Language) {
    void i18n.changeLanguage(language);
    void writeLanguage(settingsStorage, language);
  }

  return (
    <Track role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <Option
          key={language}
          role="radio"
          label={LANGUAGE_NAMES[language]}
          accessibilityLanguage={language}
          aria-checked={language === currentLanguage}
          onPress={() => selectLanguage(language)}
        >
          <Text variant="strong" color={language === currentLanguage ? 'onPrimary' : 'text'}>
            {LANGUAGE_NAMES[language]}
          </Text>
        </Option>
      ))}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  padding: 4px;
  border-radius: ${RADIUS.button}px;
  background-color: ${getColor('surfaceSunken')};
`;

const Option = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: 12px;
  background-color: ${(props) => (props['aria-checked'] ? props.theme.colors.primary : 'transparent')};
`;
