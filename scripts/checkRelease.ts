import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleViolations } from './release/bundleRules';
import { findAndroidViolations, findIosViolations } from './release/configRules';
import { exportBundles } from './release/exportBundles';
import { generateNativeProject } from './release/nativeProject';

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

function reportViolations(subject: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${subject}`);
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tillsight-release-'));
try {
  const project = generateNativeProject(path.join(temporaryDirectory, 'project'));
  reportViolations('android configuration', findAndroidViolations(project));
  reportViolations('ios configuration', findIosViolations(project));

  for (const bundle of exportBundles(path.join(temporaryDirectory, 'export'))) {
    const bytecodeSize = formatMegabytes(bundle.bytecode.length);
    const assetSize = formatMegabytes(bundle.assetByteCount);
    reportViolations(
      `${bundle.platform} bundle (Hermes bytecode ${bytecodeSize}, assets ${assetSize})`,
      findBundleViolations(bundle),
    );
  }
} catch (error) {
  reportViolations('release check', [String(error)]);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
