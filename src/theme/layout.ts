export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 12, control: 14, card: 16, sheet: 24, full: 999 } as const;

export const GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const MIN_PHONE_WIDTH = 320;
export const MAX_CONTENT_WIDTH = 680;
