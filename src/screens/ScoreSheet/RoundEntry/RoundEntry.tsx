import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FocusScrollView } from '../../../components/FocusScrollView';
import { BottomSheet } from '../../../components/overlay/BottomSheet';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { OverlayHost } from '../../../components/overlay/OverlayHost';
import { clearRow, closeRow } from '../../../domain/roundEntry';
import type { Variation } from '../../../domain/variation';
import { getRowTitle } from '../../../i18n/gameText';
import { useLanguage } from '../../../i18n/i18n';
import { useGame } from '../../../stores/GameContext';
import { useSession } from '../../../stores/SessionContext';
import { useWindowLayout } from '../../../theme/layout';
import { CardKeypad } from './CardKeypad';
import { DigitKeypad } from './DigitKeypad';
import { EntryHeader } from './EntryHeader';
import { EntryPrompt } from './EntryPrompt';
import { SeatFields } from './SeatFields';

const LANDSCAPE_MAX_WIDTH = 820;

export function RoundEntry({ variation, row }: { variation: Variation; row: number }) {
  const { t } = useTranslation();
  const { applyEdit } = useSession();
  const { isShortLandscape, hasLargeText } = useWindowLayout();
  const isCountingCards = useGame((game) => game.focus?.keypadMode === 'cards');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const title = getRowTitle(variation, row, useLanguage());

  const header = (
    <EntryHeader
      variation={variation}
      row={row}
      title={title}
      onClear={() => setIsConfirmingClear(true)}
    />
  );

  const clearDialog = isConfirmingClear && (
    <ConfirmDialog
      title={t('entry.clearTitle')}
      message={t('entry.clearMessage', { contract: title })}
      confirmLabel={t('entry.clearRow')}
      isDestructive
      onConfirm={() => applyEdit(clearRow)}
      onClose={() => setIsConfirmingClear(false)}
    />
  );

  return (
    <OverlayHost overlay={clearDialog}>
      <BottomSheet
        label={title}
        maxWidth={isShortLandscape ? LANDSCAPE_MAX_WIDTH : undefined}
        onClose={() => applyEdit(closeRow)}
      >
        <View style={[styles.content, isShortLandscape && styles.landscapeContent]}>
          <View style={isShortLandscape ? styles.landscapeFieldPane : styles.fieldPane}>
            {/* With large text the header scrolls with the fields, to leave them room. */}
            {!hasLargeText && header}
            <FocusScrollView style={styles.fieldScroller}>
              {hasLargeText && header}
              <SeatFields row={row} />
            </FocusScrollView>
          </View>
          <View style={isShortLandscape && styles.landscapeKeypadPane}>
            <EntryPrompt row={row} isCountingCards={isCountingCards} />
            {isCountingCards ? <CardKeypad cardValues={variation.cardValues} /> : <DigitKeypad />}
          </View>
        </View>
      </BottomSheet>
    </OverlayHost>
  );
}

// Only the fields shrink, so the keypad is always fully visible.
const styles = StyleSheet.create({
  content: { flexShrink: 1, paddingHorizontal: 9 },
  fieldPane: { flexShrink: 1 },
  fieldScroller: { flexGrow: 0 },
  landscapeContent: { flexDirection: 'row', gap: 8 },
  landscapeFieldPane: { flex: 1 },
  landscapeKeypadPane: { width: '47%', justifyContent: 'flex-end' },
});
