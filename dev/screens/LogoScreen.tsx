import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Logo } from '../../src/components/artwork/Logo';
import type { AppServices } from '../../src/services/AppServices';

/** The logo alone, 1000 points wide on a transparent page. `npm run icons` captures it. */
export function LogoScreen({ services }: { services: AppServices }) {
  const [areFontsLoaded, setAreFontsLoaded] = useState(false);
  useEffect(() => {
    void services.loadFonts().then(() => setAreFontsLoaded(true));
  }, [services]);

  if (!areFontsLoaded) return null;
  return (
    <View role="img" aria-label="Logo" style={{ margin: 'auto' }}>
      <Logo width={1000} />
    </View>
  );
}
