import { Dimensions } from 'react-native';

/** react-native-web always reports a `fontScale` of 1, which hides the app's large-text layouts. */
export function reportFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}
