import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Screen, ScrollContent } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import type { DatabaseFailure } from '../../hooks/useDatabase';

interface DatabaseErrorScreenProps {
  status: DatabaseFailure;
  onRetry(): Promise<void>;
  onErase(): Promise<void>;
}

export function DatabaseErrorScreen({ status, onRetry, onErase }: DatabaseErrorScreenProps) {
  const { t } = useTranslation();
  const runCommand = useCommandRunner('eraseFailed');
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const eraseDialog = isConfirmingErase && (
    <ConfirmDialog
      title={t('errors.eraseTitle')}
      message={t('errors.eraseMessage')}
      confirmLabel={t('errors.erase')}
      isDestructive
      onConfirm={() => runCommand(onErase)}
      onClose={() => setIsConfirmingErase(false)}
    />
  );

  return (
    <Screen color="surface" overlay={eraseDialog}>
      <ScrollContent>
        {status === 'newerSchema' ? (
          <StateMessage
            icon={Download}
            iconColor="accent"
            title={t('errors.newerTitle')}
            message={t('errors.newerMessage')}
          />
        ) : (
          <StateMessage
            icon={TriangleAlert}
            iconColor="dangerText"
            title={t('errors.databaseTitle')}
            message={t('errors.databaseMessage')}
          >
            <Button label={t('common.retry')} onPress={() => runCommand(onRetry)} />
            <Button
              label={t('errors.erase')}
              variant="plainDestructive"
              onPress={() => setIsConfirmingErase(true)}
            />
          </StateMessage>
        )}
      </ScrollContent>
    </Screen>
  );
}
