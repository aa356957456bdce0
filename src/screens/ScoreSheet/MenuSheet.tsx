import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Column, Fill } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { ListItem } from '../../components/ListItem';
import { ListSheet } from '../../components/overlay/ListSheet';
import { Text } from '../../components/Text';
import type { Game } from '../../domain/game';
import { getCurrentRow } from '../../domain/progress';
import type { ColorName } from '../../theme/colors';
import type { SheetActions } from './useSheetActions';

export function MenuSheet({ game, actions }: { game: Game; actions: SheetActions }) {
  const { t } = useTranslation();
  return (
    <ListSheet
      title={t('sheet.menu')}
      closeLabel={t('common.cancel')}
      onClose={actions.closeOverlay}
    >
      <Column>
        <MenuItem label={t('sheet.rules')} icon={BookOpen} onPress={actions.openRules} />
        {getCurrentRow(game) !== null && (
          <MenuItem
            label={t('sheet.changeDealer')}
            icon={Hand}
            onPress={() => actions.openOverlay({ type: 'dealer' })}
          />
        )}
        <MenuItem label={t('sheet.finish')} icon={Flag} onPress={actions.requestFinish} />
        <MenuItem
          label={t('sheet.abandon')}
          icon={Trash}
          color="dangerText"
          onPress={() => actions.openOverlay({ type: 'abandon' })}
        />
      </Column>
    </ListSheet>
  );
}

interface MenuItemProps {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  onPress(): void;
}

function MenuItem({ label, icon, color, onPress }: MenuItemProps) {
  return (
    <ListItem label={label} onPress={onPress}>
      <Icon icon={icon} color={color} />
      <Fill>
        <Text variant="strong" color={color}>
          {label}
        </Text>
      </Fill>
    </ListItem>
  );
}
