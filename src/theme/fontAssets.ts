// Each package's index would bundle every weight, so these import one file each.
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Kalam_700Bold } from '@expo-google-fonts/kalam/700Bold';

import { FONTS } from './typography';

export const FONT_ASSETS = {
  [FONTS.display]: Fraunces_600SemiBold,
  [FONTS.regular]: Figtree_500Medium,
  [FONTS.bold]: Figtree_700Bold,
  [FONTS.score]: Kalam_700Bold,
};
