import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { workletsPlugin } from './workletsPlugin.mjs';

const API_URL = `http://localhost:${process.env.API_PORT ?? 8000}`;
const SERVER_OPTIONS = { port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true };
// Libraries ship their own browser files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.API_URL': JSON.stringify(API_URL),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index', 'phone'].map(page => `${import.meta.dirname}/${page}.html`),
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: SERVER_OPTIONS,
  preview: SERVER_OPTIONS,
}));
