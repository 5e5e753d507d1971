// Runs the app in a browser through react-native-web. SERVER_URL selects the server.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const LOOPBACK_HOST = 'localhost';
const DEFAULT_SERVER_URL = 'http://localhost:8000';
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
/** Rendering libraries ship their browser builds as `.web.*` files. */
const RESOLVED_EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const WORKLET_PATH_PATTERN =
  /(packages\/mobile\/src|react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;
const WORKLET_CODE_PATTERN = /worklet|reanimated|gesture-handler/i;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Without this transform Reanimated cannot see a worklet's dependencies and never reruns it. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_PATH_PATTERN, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

const { version: appVersion } = JSON.parse(
  readFileSync(resolvePath('../../packages/mobile/package.json'), 'utf8'),
) as { version: string };

export default defineConfig(({ mode }) => {
  const runtimeGlobals = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  // React Native libraries publish JSX in `.js` files.
  const moduleTypes = { '.js': 'jsx' } as const;

  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../../node_modules/.vite'),
    plugins: [createWorkletsPlugin()],
    define: {
      ...runtimeGlobals,
      __SERVER_URL__: JSON.stringify(process.env.SERVER_URL ?? DEFAULT_SERVER_URL),
      __APP_VERSION__: JSON.stringify(appVersion),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: RESOLVED_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: RESOLVED_EXTENSIONS },
        transform: { define: runtimeGlobals },
      },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      // The libraries' "use client" directives have no meaning without server rendering.
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    server: { host: LOOPBACK_HOST, port: 5173, strictPort: true },
    preview: { host: LOOPBACK_HOST, port: 5173, strictPort: true },
  };
});
