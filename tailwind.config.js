const tokens = require('./src/theme/tokens.json');

/** Maps each token to a colour class: `surfaceMuted` becomes `bg-surface-muted`. */
const colors = Object.fromEntries(
  Object.keys(tokens.light).map((token) => [
    token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    // A plain var() loses opacity modifiers such as `/20` on a phone.
    `rgb(var(--${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      borderRadius: { hero: '32px', card: '28px', panel: '20px', tile: '16px' },
    },
  },
};
