import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { GameEdit } from '../../../domain/game';
import { closeRow, markWinner, moveFocus } from '../../../domain/roundEntry';
import { Key, type KeyArea } from './Key';
import { useKeyActions } from './useKeyActions';

export type FunctionKeyAreas = Record<
  'backspace' | 'winner' | 'previous' | 'next' | 'done',
  KeyArea
>;

interface FunctionKeysProps {
  areas: FunctionKeyAreas;
  backspaceEdit: GameEdit;
}

/** The keys that both keypads have. */
export function FunctionKeys({ areas, backspaceEdit }: FunctionKeysProps) {
  const { t } = useTranslation();
  const { pressKey } = useKeyActions();
  const isWinnerKeyTall = areas.winner.rowSpan === 2;

  return (
    <>
      <Key
        area={areas.backspace}
        label={t('entry.backspace')}
        fill="surfaceSunken"
        onPress={() => pressKey(backspaceEdit)}
      >
        <Icon icon={Delete} size={26} />
      </Key>
      <Key
        area={areas.winner}
        label={t('entry.winner')}
        fill="gold"
        onPress={() => pressKey(markWinner, 'winner')}
      >
        <Icon icon={Star} color="onGold" size={isWinnerKeyTall ? 32 : 26} isFilled />
        {isWinnerKeyTall && (
          <Text variant="captionBold" color="onGold" isScaleCapped style={{ marginTop: 4 }}>
            {t('entry.winner')}
          </Text>
        )}
      </Key>
      <Key
        area={areas.previous}
        label={t('entry.previous')}
        fill="surfaceSunken"
        onPress={() => pressKey((game) => moveFocus(game, -1))}
      >
        <Icon icon={ArrowLeft} size={26} />
      </Key>
      <Key
        area={areas.next}
        label={t('entry.next')}
        fill="surfaceSunken"
        onPress={() => pressKey((game) => moveFocus(game, 1))}
      >
        <Icon icon={ArrowRight} size={26} />
      </Key>
      <Key
        area={areas.done}
        label={t('common.done')}
        fill="primary"
        onPress={() => pressKey(closeRow)}
      >
        <Text variant="strong" color="onPrimary" isScaleCapped>
          {t('common.done')}
        </Text>
      </Key>
    </>
  );
}
