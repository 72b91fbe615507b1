const TOKENS = [
  'background',
  'surface',
  'outline',
  'foreground',
  'muted',
  'accent',
  'link',
  'success',
  'warning',
  'danger',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/app/**/*.tsx`, `${__dirname}/components/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeProvider sets these variables from theme/colors.ts.
      colors: Object.fromEntries(TOKENS.map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`])),
      borderRadius: { input: '14px', button: '16px', card: '28px', hero: '35px' },
      maxWidth: { content: '640px', wide: '1024px' },
    },
  },
};
