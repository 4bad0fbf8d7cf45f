import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';

import { FONT } from './typography';

let loading: Promise<void> | undefined;

/** Settles when the fonts are in, or have failed and the system's font stands in. */
export function loadFonts(): Promise<void> {
  loading ??= loadAsync({
    [FONT.regular]: { uri: NotoSansThai_400Regular, display: FontDisplay.SWAP },
    [FONT.semibold]: { uri: NotoSansThai_600SemiBold, display: FontDisplay.SWAP },
    [FONT.bold]: { uri: NotoSansThai_700Bold, display: FontDisplay.SWAP },
  }).catch(() => undefined);
  return loading;
}
