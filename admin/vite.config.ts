/** The backend serves the build at /admin. In development, the API is that of `npm start`. */

import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  build: {
    emptyOutDir: true,
    // The libraries' "use client" means nothing to a site that renders only in the browser.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
  server: { proxy: { '/api': 'http://127.0.0.1:4000' } },
});
