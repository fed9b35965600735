import { colors } from '@mohir-usta/common/colors';
import type { Config } from 'tailwindcss';

/** The token `accentText` becomes the class suffix `accent-text`. */
const tokenColors = Object.fromEntries(
  Object.entries(colors).map(([name, value]) => [
    name.replace(/[A-Z]/g, '-$&').toLowerCase(),
    value,
  ]),
);

const config: Config = { theme: { extend: { colors: tokenColors } } };

export default config;
