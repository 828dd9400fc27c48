import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  // Relative asset addresses work under any path prefix.
  base: './',
  plugins: [react()],
  build: {
    outDir: '../build/backOffice',
    emptyOutDir: true,
    // The server's Content-Security-Policy allows no inline fonts.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1500,
  },
});
