import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  server: { proxy: { '/v1': `http://127.0.0.1:${process.env.PORT ?? 8080}` } },
  // Fonts stay files, so that the page needs no `data:` source. React-admin alone is about 1 MB.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
});
