import type { BoardColours } from '@/constants/themes';

import { useAppTheme } from './useAppTheme';

export function useBoardColours(isGreyed: boolean): BoardColours {
  const { board, staleBoard } = useAppTheme();
  return isGreyed ? staleBoard : board;
}
