import helmet from 'helmet';

/** Made once: Fastify's plugin for Helmet would work the headers out again for each request. */
export const addSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      // The barcode decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Plain HTTP must work on a local network.
      upgradeInsecureRequests: null,
    },
  },
});
