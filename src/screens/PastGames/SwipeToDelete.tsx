import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled, { useTheme } from 'styled-components/native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../theme/layout';
import { getColor } from '../../theme/theme';

interface SwipeToDeleteProps {
  onOpen(): void;
  onDelete(): void;
  /** Renders the item. `onPress` calls `onOpen` unless the item is being swiped or is swiped open. */
  children(onPress: () => void): ReactNode;
}

export function SwipeToDelete({ onOpen, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function requestDelete() {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      // Leaves the screen's left edge to the iOS back swipe.
      hitSlop={{ left: -32 }}
      containerStyle={{ marginBottom: 8 }}
      childrenContainerStyle={{
        marginHorizontal: 16,
        borderRadius: RADIUS.button,
        backgroundColor: colors.surface,
      }}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <ActionSlot aria-hidden={!isSwiped}>
          <DeleteButton label={t('common.delete')} onPress={requestDelete}>
            <Icon icon={Trash} color="onRed" />
            <Text variant="name" color="onRed" isScaleCapped>
              {t('common.delete')}
            </Text>
          </DeleteButton>
        </ActionSlot>
      )}
    >
      {children(() => {
        if (!isSwiped) onOpen();
      })}
    </ReanimatedSwipeable>
  );
}

// The item has a 16-point margin, so this width leaves an 8-point gap beside the button.
const ActionSlot = styled.View`
  width: 96px;
  flex-direction: row;
`;

const DeleteButton = styled(Touchable)`
  width: 88px;
  margin-left: -8px;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border-radius: ${RADIUS.button}px;
  background-color: ${getColor('red')};
`;
