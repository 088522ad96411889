import { useWindowDimensions } from 'react-native';

import { useTrayStore } from '../store/useTrayStore';

/** The window height, at the default text size, that holds both directions and the open tray. */
const MIN_HEIGHT_FOR_OPEN_TRAY = 700;

/** The rider's choice. Before there is one, the tray is closed where it would cover the card. */
export function useIsTrayOpen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const trayOpen = useTrayStore((state) => state.trayOpen);
  return trayOpen ?? height / fontScale >= MIN_HEIGHT_FOR_OPEN_TRAY;
}
