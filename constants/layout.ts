export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADIUS = { field: 12, card: 16, bar: 24, pill: 999 } as const;
export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 36 } as const;

export const SCREEN_GUTTER = SPACING.lg;
export const CARD_GAP = SPACING.md;
export const BORDER_WIDTH = 1.25;
export const TOUCH_TARGET_SIZE = 48;
export const BOTTOM_BAR_HEIGHT = 62;
export const SIDEBAR_WIDTH = 216;

export const MAX_CONTENT_WIDTH = 720;
/** From this window width the bottom bar becomes a sidebar and sheets become centred panels. */
export const SIDEBAR_BREAKPOINT = 768;
/** From this window width two panes fit side by side. */
export const SPLIT_VIEW_BREAKPOINT = 1_100;
