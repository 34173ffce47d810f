// Fails the build when a page's scripts and styles, lazy ones too, weigh more
// than a slow connection should have to fetch.
import { gzipSync } from 'node:zlib';
import type { Plugin } from 'vite';

interface Budget {
  /** The name of its HTML file, without the ending. */
  page: string;
  gzippedBytes: number;
}

export const sizeBudget = ({ page, gzippedBytes }: Budget): Plugin => ({
  name: 'size-budget',
  writeBundle(_options, bundle) {
    const entry = Object.values(bundle).find(
      (file) => file.type === 'chunk' && file.isEntry && file.name === page
    );
    if (!entry) return this.error(`There is no page called ${page}`);

    let total = 0;
    const needed = new Set([entry.fileName]);
    for (const name of needed) {
      const file = bundle[name];
      if (file?.type === 'asset') total += gzipSync(file.source).length;
      if (file?.type !== 'chunk') continue;
      total += gzipSync(file.code).length;
      const styles = file.viteMetadata?.importedCss ?? [];
      for (const next of [...file.imports, ...file.dynamicImports, ...styles])
        needed.add(next);
    }

    const verdict = `${page} weighs ${total} bytes gzipped, of ${gzippedBytes} allowed`;
    if (total > gzippedBytes) this.error(verdict);
    this.info(verdict);
  },
});
