import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/release';
const MAX_BYTECODE_BYTES = 6_500_000;
// react-native.config.js does not link this package on iOS, where importing it would crash.
const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner';

// hermes-compiler ships its Linux executable for x86-64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function exportBundles(): ExportMetadata {
  const exportArguments = [
    ...PLATFORMS.map(platform => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync('expo', ['export', ...exportArguments], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
  return readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
}

function checkSources(platform: string, bundlePath: string): void {
  // Source paths are relative to the project root and start with a slash.
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/index.js')) {
    throw new Error(`${bundlePath}.map does not list the release entry /index.js`);
  }
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${devSources.join(', ')}`);
  }
  if (platform === 'ios' && sources.some(source => source.includes(ANDROID_ONLY_PACKAGE))) {
    throw new Error(
      `${bundlePath} contains ${ANDROID_ONLY_PACKAGE}; import it in .android.ts only`,
    );
  }
}

function checkSize(platform: string, bundlePath: string): void {
  const byteCount = statSync(bundlePath).size;
  const size = formatMegabytes(byteCount);
  if (!canCompileBytecode) {
    console.log(
      `${platform}: ${size} of JavaScript; bytecode size not checked, because hermesc has no linux-${process.arch} build`,
    );
    return;
  }
  const summary = `${platform}: ${size} of Hermes bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`;
  if (byteCount > MAX_BYTECODE_BYTES) throw new Error(summary);
  console.log(summary);
}

const { fileMetadata } = exportBundles();
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  checkSources(platform, bundlePath);
  checkSize(platform, bundlePath);
}
