import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen, ScrollContent } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';

export function RenderErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen color="surface">
      <ScrollContent>
        <StateMessage
          icon={CircleAlert}
          iconColor="dangerText"
          title={t('errors.renderTitle')}
          message={t('errors.renderMessage')}
        >
          <Button label={t('errors.renderAction')} onPress={onRetry} />
        </StateMessage>
      </ScrollContent>
    </Screen>
  );
}
