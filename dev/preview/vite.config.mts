import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin.mts';

/** React Native libraries ship their browser code in `.web` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin, react()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    HAS_AI_PROVIDER: Boolean(process.env.AI_BASE_URL),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [workletsPlugin],
    },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.PORT || 3000}`,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
