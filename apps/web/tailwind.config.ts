// The theme's tokens, for the classes that the pages use.
import preset from '@ohtli/theme/preset';
import type { Config } from 'tailwindcss';

export default {
  presets: [preset],
  content: { relative: true, files: ['*.html', 'src/**/*.{ts,tsx}'] },
} satisfies Config;
