// The tokens as a Tailwind preset. Colours are variables that follow the
// system's theme, so no class needs a `dark:` twin.
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { PALETTES, SOFT_SHADOW, type Colours } from './palette';

const channels = (hex: string) =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

export const colourVariables = (colours: Colours) =>
  Object.fromEntries(
    Object.entries(colours).map(([name, hex]) => [`--${name}`, channels(hex)])
  );

const variables = (colours: Colours) => ({ ':root': colourVariables(colours) });

export default {
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ])
      ),
    },
    fontSize: {
      label: ['11px', '16px'],
      caption: ['12px', '16px'],
      secondary: ['14px', '20px'],
      body: ['16px', '22px'],
      lead: ['18px', '24px'],
      heading: ['22px', '28px'],
      title: ['28px', '34px'],
      display: ['40px', '48px'],
    },
    extend: {
      borderRadius: {
        control: '12px',
        choice: '16px',
        card: '20px',
        sheet: '24px',
      },
      boxShadow: { soft: SOFT_SHADOW },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ...variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': variables(PALETTES.dark),
      })
    ),
  ],
} satisfies Partial<Config>;
