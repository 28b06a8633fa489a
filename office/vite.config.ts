import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      // Libraries change less often than pages, so their chunks stay cached across releases.
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/]react/ },
            { name: 'vendor', test: /node_modules/ },
          ],
        },
      },
    },
  },
});
