// Each HTML file beside this one is a page. They are built into dist/.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import { sizeBudget } from './size-budget.ts';

const root = import.meta.dirname;
const pages = readdirSync(root).filter((file) => file.endsWith('.html'));

export default defineConfig({
  root,
  plugins: [react(), sizeBudget({ page: 'trip', gzippedBytes: 170_000 })],
  css: { postcss: { plugins: [tailwind(join(root, 'tailwind.config.ts'))] } },
  build: {
    // Leaflet's styles would otherwise carry images that no page shows.
    assetsInlineLimit: 0,
    rolldownOptions: { input: pages.map((page) => join(root, page)) },
  },
});
