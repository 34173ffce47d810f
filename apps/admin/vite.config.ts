// The console is built into dist/, and the server serves it under its path.
import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const root = import.meta.dirname;

export default defineConfig({
  root,
  base: '/console/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwind(join(root, 'tailwind.config.ts'))] } },
  // Operators load it once per release, on a desktop.
  build: { chunkSizeWarningLimit: 1200 },
});
