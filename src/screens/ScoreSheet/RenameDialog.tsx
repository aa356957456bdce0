import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ButtonRow, FlexibleButton } from '../../components/ButtonRow';
import { NameField } from '../../components/NameField';
import { Dialog } from '../../components/overlay/Dialog';
import { getItem } from '../../domain/arrays';
import { updateSeat, type Game } from '../../domain/game';
import { normalizeName } from '../../domain/seatNames';
import { getDefaultName } from '../../i18n/gameText';
import { useSession } from '../../stores/SessionContext';

interface RenameDialogProps {
  game: Game;
  position: number;
  onClose(): void;
}

export function RenameDialog({ game, position, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  const { applyEdit } = useSession();
  const currentName = getItem(game.seats, position).name;
  const [text, setText] = useState(currentName);

  function saveName() {
    const name = normalizeName(text, getDefaultName(t, position));
    void applyEdit((currentGame) => updateSeat(currentGame, position, { name }));
    onClose();
  }

  return (
    <Dialog
      title={t('sheet.renameTitle')}
      onClose={onClose}
      // A tap outside keeps edited text and only hides the keyboard.
      onOutsidePress={text === currentName ? onClose : () => Keyboard.dismiss()}
    >
      <NameField
        position={position}
        value={text}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <ButtonRow>
        <FlexibleButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <FlexibleButton label={t('common.save')} onPress={saveName} />
      </ButtonRow>
    </Dialog>
  );
}
