import type { GameEdit } from '../../../domain/game';
import { hasNewZeroBesideWinner } from '../../../domain/roundEntry';
import { showToast } from '../../../services/showToast';
import type { HapticKind } from '../../../services/AppServices';
import { useServices } from '../../../services/ServicesContext';
import { useSession } from '../../../stores/SessionContext';

/**
 * Applies the edit of a key with its feedback. A warning waits for the write and is dropped when
 * that fails, so it never replaces the save error.
 */
export function useKeyActions() {
  const { store, applyEdit } = useSession();
  const { playHaptic } = useServices();

  async function pressKey(edit: GameEdit, hapticKind: HapticKind = 'key') {
    playHaptic(hapticKind);
    const previousGame = store.getState().game;
    const saveResult = applyEdit(edit);
    const { game } = store.getState();

    const isSaved = await saveResult;
    if (isSaved && hasNewZeroBesideWinner(previousGame, game)) showToast('zeroBesideWinner');
    return { isSaved, isRefused: game === previousGame };
  }

  /** For a digit or a card, which is refused only when the points would exceed MAX_POINTS. */
  async function pressValueKey(edit: GameEdit) {
    const { isSaved, isRefused } = await pressKey(edit);
    if (isSaved && isRefused) showToast('pointsLimit');
  }

  return { pressKey, pressValueKey };
}
