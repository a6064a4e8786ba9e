// Exports the production entry for Android and iOS, and measures the result.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, OFFLINE_EXPO_ENV } from './expo.mjs';
import { EXPO_PATH, ROOT_DIRECTORY } from './paths.mjs';
import { runProcess } from './processes.mjs';

export const MAX_BUNDLE_BYTES = 6_000_000;

const PLATFORMS = ['android', 'ios'];

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (...segments) => JSON.parse(readFileSync(path.join(...segments), 'utf8'));

/** Rejects with Expo's output when the export fails. */
export async function exportBundles(apiUrl) {
  const outputDirectory = createTemporaryDirectory();
  const args = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    '--dump-assetmap',
    `--output-dir=${outputDirectory}`,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  const env = { ...OFFLINE_EXPO_ENV, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl };
  await runProcess(EXPO_PATH, args, { cwd: ROOT_DIRECTORY, env });
  return outputDirectory;
}

/**
 * Resolves to `{ platform, byteCount, isBytecode, modulePaths, fontNames }` for each platform.
 * `modulePaths` start at the repository root, as in `/src/core/runtime.ts`.
 */
export async function measureBundles() {
  const outputDirectory = await exportBundles('https://api.example.org');
  const { fileMetadata } = readJson(outputDirectory, 'metadata.json');
  const assetsByHash = readJson(outputDirectory, 'assetmap.json');
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const fonts = assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf');
    return {
      platform,
      byteCount: statSync(path.join(outputDirectory, bundle)).size,
      isBytecode: HAS_HERMES_COMPILER,
      modulePaths: readJson(outputDirectory, `${bundle}.map`).sources,
      fontNames: fonts.map((font) => assetsByHash[path.basename(font.path)].name).sort(),
    };
  });
}
