export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { control: 8, card: 16, panel: 24, pill: 999 } as const;

export const MIN_TOUCH = 48;

export const OPACITY = { pressed: 0.82, disabled: 0.55 } as const;

/** Values for the `boxShadow` style. */
export const SHADOW = {
  button: '0 2px 8px #0B1C3014',
  card: '0 4px 16px #0B1C300F',
  raised: '0 8px 24px #0B1C301A',
} as const;

/** Keeps content readable on a tablet or a wide window. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 800, alignSelf: 'center' } as const;
