import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';

export interface Bundle {
  platform: string;
  bytecode: Buffer;
  /** Relative to the repository root, with a leading slash. */
  sourcePaths: string[];
  assetByteCount: number;
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Exports the production bundle of each platform in app.json. */
export function exportBundles(outputDirectory: string): Bundle[] {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
  const readOutput = (filePath: string) => readFileSync(path.join(outputDirectory, filePath));
  const { fileMetadata }: ExportMetadata = JSON.parse(readOutput('metadata.json').toString());

  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytecode: readOutput(bundle),
    sourcePaths: JSON.parse(readOutput(`${bundle}.map`).toString()).sources,
    assetByteCount: assets.reduce(
      (sum, asset) => sum + statSync(path.join(outputDirectory, asset.path)).size,
      0,
    ),
  }));
}
