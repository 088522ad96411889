export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { card: 20, tile: 15, button: 12, pill: 20, badge: 6 } as const;
export const SCREEN_PADDING = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
/** Below this window width, rows move their secondary parts to a second line. */
export const NARROW_SCREEN_WIDTH = 360;
