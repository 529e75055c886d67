import { execa } from 'execa';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fontFamilies } from '../../mobile/constants/theme';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile');
const API_URL = 'https://api.hearthcut.example';
const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const EXPORT_TIMEOUT_MS = 900_000;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

let outputDirectory: string;

async function readOutputJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'hearthcut-export-'));
  await execa(
    'expo',
    ['export', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory],
    {
      cwd: MOBILE_DIRECTORY,
      preferLocal: true,
      env: {
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: API_URL,
      },
    },
  );
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let metadata: PlatformMetadata;
  let bytecode: Buffer;
  /** Relative to the repository's root, with a leading slash. */
  let sourcePaths: string[];

  beforeAll(async () => {
    metadata = (await readOutputJson('metadata.json')).fileMetadata[platform];
    bytecode = await readFile(path.join(outputDirectory, metadata.bundle));
    sourcePaths = (await readOutputJson(`${metadata.bundle}.map`)).sources;
  });

  test('is Hermes bytecode', () => {
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  test('is at most 7 MB', () => {
    expect(bytecode.byteLength).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('contains the production entry and the real device adapters', () => {
    expect(sourcePaths).toContain('/mobile/index.tsx');
    expect(sourcePaths).toContain('/mobile/lib/device/phone-ports.ts');
  });

  test('contains no development, test or server code', () => {
    const forbiddenPath = /^\/(dev|test|server|bench)\/|\.test\.tsx?$/;

    expect(sourcePaths.filter((sourcePath) => forbiddenPath.test(sourcePath))).toEqual([]);
  });

  test('ships only the fonts in use', async () => {
    const assetsByHash = await readOutputJson('assetmap.json');
    const fontNames = metadata.assets
      .filter((asset) => asset.ext === 'ttf')
      .map((asset) => assetsByHash[path.basename(asset.path)].name);

    expect(new Set(fontNames)).toEqual(
      new Set([...Object.values(fontFamilies), 'MaterialCommunityIcons']),
    );
  });
});
