import { readFileSync } from 'node:fs';

import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const ASSET_REGISTRY_ALIASES = [
  'react-native/asset-registry',
  'react-native/Libraries/Image/AssetRegistry',
  '@react-native/assets-registry/registry',
].map(find => ({
  find,
  replacement: 'react-native-web/dist/modules/AssetRegistry',
}));

/** Babel takes most of a build's time, so it runs only on the app's files that declare worklets. */
function getBabelOptions(id: string) {
  const [filePath] = id.split('?');
  const hasWorklets =
    !filePath.includes('/node_modules/') &&
    /reanimated|worklet/.test(readFileSync(filePath, 'utf8'));
  return { plugins: hasWorklets ? ['react-native-worklets/plugin'] : [] };
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({ babel: getBabelOptions }),
    // Declared in a later plugin, so that it takes precedence over rnw's alias of the whole package.
    {
      name: 'asset-registry',
      config: () => ({ resolve: { alias: ASSET_REGISTRY_ALIASES } }),
    },
  ],
  // Without Vite's default `jsnext:main`, moment and its locales resolve to one instance.
  resolve: { mainFields: ['browser', 'module'] },
  clearScreen: false,
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: {
    outDir: '../../.dev/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
