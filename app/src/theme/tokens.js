const LIGHT = {
  page: '#f9fafb',
  card: '#ffffff',
  inset: '#f3f4f6',
  border: '#e5e7eb',
  outline: '#858595',
  text: '#111827',
  secondary: '#5b6472',
  primary: '#2563eb',
  link: '#2563eb',
  danger: '#dc2626',
  dangerText: '#b91c1c',
  onFill: '#ffffff',
  toast: '#1f2937',
  toastAction: '#93c5fd',
  scrim: '#00000080',
};

const DARK = {
  ...LIGHT,
  page: '#111111',
  card: '#1a1a1a',
  inset: '#262626',
  border: '#2e2e2e',
  outline: '#737373',
  text: '#f9fafb',
  secondary: '#9ca3af',
  link: '#60a5fa',
  dangerText: '#fca5a5',
  toast: '#333333',
  scrim: '#000000b3',
};

/** A tone is `text` on `fill`, with `accent` for stripes, dots and lines. */
const LIGHT_TONES = {
  rose: { text: '#9f1239', fill: '#fce8ec', accent: '#ef4444' },
  orange: { text: '#9a3412', fill: '#ffedd5', accent: '#ea580c' },
  amber: { text: '#92400e', fill: '#fff4e0', accent: '#d97706' },
  sky: { text: '#075985', fill: '#e0f2fe', accent: '#0284c7' },
  blue: { text: '#1d4ed8', fill: '#dbeafe', accent: '#2563eb' },
  violet: { text: '#6d28d9', fill: '#ede9fe', accent: '#8b5cf6' },
  green: { text: '#166534', fill: '#dcfce7', accent: '#10a37f' },
  grey: { text: '#4b5563', fill: '#f3f4f6', accent: '#858595' },
};

const darkTone = (text, accent) => ({ text, accent, fill: `${accent}26` });

const DARK_TONES = {
  rose: darkTone('#fca5a5', '#ef4444'),
  orange: darkTone('#fdba74', '#f97316'),
  amber: darkTone('#fcd34d', '#f59e0b'),
  sky: darkTone('#bae6fd', '#38bdf8'),
  blue: darkTone('#93c5fd', '#3b82f6'),
  violet: darkTone('#c4b5fd', '#8b5cf6'),
  green: darkTone('#6ee7b7', '#10a37f'),
  grey: darkTone('#d1d5db', '#9ca3af'),
};

export const THEMES = {
  light: { dark: false, colors: LIGHT, tones: LIGHT_TONES },
  dark: { dark: true, colors: DARK, tones: DARK_TONES },
};

/** Scanners need dark on light, in either theme. */
export const QR_COLORS = { ink: '#000000', paper: '#ffffff' };

export const RADIUS = { tag: 6, field: 10, row: 12, card: 16, sheet: 24, hero: 32, round: 999 };
export const SPACE = { gutter: 16, list: 10, cards: 16, section: 24 };
export const TOUCH_TARGET = 44;

/** From `split`, a detail is beside its list. From `desk`, the tabs are a rail and cards pair up. */
export const WIDTHS = { split: 1000, desk: 1280 };

/** Keeps content readable on a wide screen. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' };
export const TWO_COLUMNS = { ...COLUMN, maxWidth: 1280 };
