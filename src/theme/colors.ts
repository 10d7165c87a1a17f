export const DARK_COLORS = {
  background: '#080a10',
  surface: '#0f131f',
  control: '#171d31',
  selected: '#25345e',
  border: '#222a3e',
  text: '#e6ebf5',
  textMuted: '#93a0bf',
  accent: '#6b96ff',
  onAccent: '#080a10',
  positive: '#3dd6a3',
  warning: '#f3c969',
  negative: '#ff7b7b',
  backdrop: '#000000a6',
  switchThumb: '#ffffff',
  paper: '#f6f4ee',
  onPaper: '#1c1b19',
};

export type Colors = typeof DARK_COLORS;

export const LIGHT_COLORS: Colors = {
  background: '#f4f6fb',
  surface: '#ffffff',
  control: '#e6ebf6',
  selected: '#cfdbf8',
  border: '#dce2ef',
  text: '#171d2e',
  textMuted: '#525f7c',
  accent: '#2455d4',
  onAccent: '#ffffff',
  positive: '#08704e',
  warning: '#855600',
  negative: '#b9252f',
  backdrop: '#171d2e73',
  switchThumb: '#ffffff',
  paper: '#fffdf7',
  onPaper: '#1c1b19',
};

/** The name of a foreground color. */
export type Tone = keyof Pick<
  Colors,
  'text' | 'textMuted' | 'accent' | 'positive' | 'warning' | 'negative' | 'onAccent' | 'onPaper'
>;

/** Returns `color` (#rrggbb) at 12% opacity: the background of a chip whose text is `color`. */
export function getTint(color: string): string {
  return `${color}1f`;
}
