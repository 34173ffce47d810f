// The theme's tokens, and a class for parts that are dark in both themes.
import { PALETTES } from '@ohtli/theme';
import preset, { colourVariables } from '@ohtli/theme/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

export default {
  presets: [preset],
  content: { relative: true, files: ['src/**/*.{ts,tsx}'] },
  theme: {
    fontFamily: {
      sans: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
      mono: 'ui-monospace, monospace',
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ '.always-dark': colourVariables(PALETTES.dark) })
    ),
  ],
} satisfies Config;
