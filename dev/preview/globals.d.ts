// Defined in vite.config.ts.
declare const __SERVER_URL__: string;
declare const __APP_VERSION__: string;
