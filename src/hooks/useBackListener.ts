import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** Handles Android Back while mounted. The most recently mounted caller takes the event. */
export function useBackListener(listener: () => void): void {
  const { addBackListener } = useServices();
  // Subscribing again for a new `listener` would move this caller above later ones.
  // React 19.2 does not update an effect event inside memo(), so callers must not be memoized.
  const onBack = useEffectEvent(listener);
  useEffect(() => addBackListener(() => onBack()), [addBackListener]);
}
