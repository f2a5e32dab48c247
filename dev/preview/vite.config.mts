import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  resolve: {
    alias: [
      {
        find: /^(react-native(-web)?\/(asset-registry|Libraries\/Image\/AssetRegistry)|@react-native\/assets-registry\/registry)$/,
        replacement: 'react-native-web/dist/modules/AssetRegistry',
      },
    ],
  },
  clearScreen: false,
  server: { port: 5173, strictPort: true },
  build: {
    outDir: '../../.dev/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
