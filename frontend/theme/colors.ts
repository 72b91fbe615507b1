export const darkColors = {
  background: '#181727',
  surface: '#262748',
  outline: '#34364A',
  foreground: '#FFFFFF',
  muted: '#B0B0B0',
  /** A fill behind `onAccent` text; too dark to be text itself. */
  accent: '#5D3EDA',
  link: '#A996FF',
  success: '#2EC4B6',
  warning: '#F3C44B',
  danger: '#F46D75',
  /** Filled stars; not for text. */
  star: '#F3C44B',
  onAccent: '#FFFFFF',
  /** Text on one of `fills`. */
  onFill: '#181727',
};

export type ColorToken = keyof typeof darkColors;
export type Colors = Record<ColorToken, string>;

export const lightColors: Colors = {
  ...darkColors,
  background: '#FFFFFF',
  surface: '#EEF0FA',
  outline: '#D4DCF0',
  foreground: '#181727',
  muted: '#55566E',
  link: '#5D3EDA',
  success: '#0B7068',
  warning: '#7F5F00',
  danger: '#B82E3B',
  star: '#C28A00',
};

/** Fills for score badges, avatars and book covers. They are the same in both themes. */
export const fills = { teal: '#2EC4B6', yellow: '#F3C44B', coral: '#F46D75', blue: '#4F9DDE', lilac: '#A996FF' };

/** Returns the same fill for the same seed. */
export function pickFill(seed: string): string {
  const choices = Object.values(fills);
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return choices[checksum % choices.length] ?? fills.teal;
}

/** Returns the fill for an average from 1 to 5. */
export function getScoreFill(score: number): string {
  if (score >= 4) return fills.teal;
  return score >= 3 ? fills.yellow : fills.coral;
}

export function toRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}
