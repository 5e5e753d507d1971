// Checks what can be checked of the phone builds without a native toolchain: autolinking,
// codegen, and release bundles that compile with Hermes, fit the size limit and omit dev/.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../packages/mobile/package.json';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 4_500_000;

const APP_DIRECTORY = path.resolve('packages/mobile');
const MODULES_DIRECTORY = path.resolve('node_modules');
const OUTPUT_DIRECTORY = path.resolve('build/phone');
const HERMES_BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

type PhonePlatform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> } | undefined>;
}

function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...cliArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function hasNativeCode(packageName: string): boolean {
  const androidDirectory = path.join(MODULES_DIRECTORY, packageName, 'android');
  return statSync(androidDirectory, { throwIfNoEntry: false }) !== undefined;
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const nativePackageNames = Object.keys(dependencies).filter(hasNativeCode);
  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}.`);
      }
    }
  }
  console.log(`autolinking: ${nativePackageNames.length} native packages on both platforms`);
}

function runCodegen(platform: PhonePlatform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNativeCli(['codegen', '--platform', platform, '--outputPath', outputPath]);
  console.log(`${platform}: codegen succeeded`);
}

function buildBundle(platform: PhonePlatform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  // Gradle and Xcode do not minify a bundle that Hermes compiles.
  runReactNativeCli([
    ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false'],
    ...['--minify', 'false', '--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`, '--assets-dest', OUTPUT_DIRECTORY],
  ]);
  return bundlePath;
}

function checkBundleSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // With relative paths in the source map, the search below could never match.
  const entryPath = path.join(APP_DIRECTORY, 'index.js');
  if (!sources.includes(entryPath)) {
    throw new Error(`The source map of ${bundlePath} does not list ${entryPath}.`);
  }
  const forbiddenDirectories = [path.resolve('dev'), path.join(APP_DIRECTORY, 'src/testing')];
  const forbiddenSource = sources.find(source =>
    forbiddenDirectories.some(directory => source.startsWith(directory + path.sep)),
  );
  if (forbiddenSource) {
    throw new Error(`${bundlePath} contains the development file ${forbiddenSource}.`);
  }
}

function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', HERMES_BINARY_DIRECTORY, 'hermesc'),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
  );
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  runCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkBundleSources(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    console.error(`${platform}: ${byteCount} bytes exceed the limit of ${MAX_BYTECODE_BYTES}.`);
    process.exitCode = 1;
  }
}
