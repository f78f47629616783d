import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

/** Returns the code point of every icon whose name is a string literal below `sourceDirectory`. */
const findUsedGlyphs = async sourceDirectory => {
  const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
  const filePaths = await readdir(sourceDirectory, { recursive: true });
  const sources = await Promise.all(
    filePaths
      .filter(filePath => filePath.endsWith('.js'))
      .map(filePath => readFile(path.join(sourceDirectory, filePath), 'utf8')),
  );
  const literals = new Set(
    sources.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g),
  );
  return Object.fromEntries(
    Object.entries(glyphMap).filter(([name]) => literals.has(name)),
  );
};

/** Vite plugin that cuts the icon font (592 kB gzipped) and its name table down to the icons in use. */
export const subsetIconFont = sourceDirectory => ({
  name: 'subset-icon-font',
  apply: 'build',
  enforce: 'pre',
  load: {
    filter: { id: /MaterialDesignIcons\.(json|ttf\?url)$/ },
    async handler(id) {
      const usedGlyphs = await findUsedGlyphs(sourceDirectory);
      if (id.endsWith('.json')) {
        return JSON.stringify(usedGlyphs);
      }
      const source = await subsetFont(
        await readFile(id.replace('?url', '')),
        String.fromCodePoint(...Object.values(usedGlyphs)),
        { targetFormat: 'woff2', noLayoutClosure: true },
      );
      const referenceId = this.emitFile({
        type: 'asset',
        name: 'icons.woff2',
        source,
      });
      return {
        code: `export default import.meta.ROLLUP_FILE_URL_${referenceId};`,
        moduleType: 'js',
      };
    },
  },
});
