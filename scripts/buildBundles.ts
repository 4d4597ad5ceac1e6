import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { isDevelopmentSource } from './bundleSources';
import { runExpo } from './runExpo';

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type PlatformFiles = z.infer<typeof platformFilesSchema>;

function exportBundles(): void {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no Linux binary for Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    args.push('--no-bytecode');
  }
  runExpo(args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function assertProductionSources(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));
  // Guards against a change in the path format, which would make the next check pass vacuously.
  if (!sources.includes('/index.ts')) {
    throw new Error(`The source map of ${bundlePath} does not list the entry point "/index.ts"`);
  }
  const developmentSources = sources.filter(isDevelopmentSource);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
  }
}

function getMegabytes(relativePaths: string[]): number {
  const byteCounts = relativePaths.map(
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0) / 1_000_000;
}

function formatSizes({ bundle, assets }: PlatformFiles): string {
  const bundleSize = getMegabytes([bundle]);
  const assetSize = getMegabytes(assets.map((asset) => asset.path));
  const totalSize = bundleSize + assetSize;
  return `${bundleSize.toFixed(2)} MB bundle + ${assetSize.toFixed(2)} MB assets = ${totalSize.toFixed(2)} MB`;
}

exportBundles();

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const platform of PLATFORMS) {
  assertProductionSources(fileMetadata[platform].bundle);
  console.log(`${platform}: ${formatSizes(fileMetadata[platform])}, no development code`);
}
