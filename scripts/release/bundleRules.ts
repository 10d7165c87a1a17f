import type { Bundle } from './exportBundles';

const ENTRY_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/(bench|dev|test)\/|\.test\.tsx?$/;
/** The demo project, the Android emulator's host alias, and local addresses with an emulator port. */
const EMULATOR_SETTING_PATTERN =
  /demo-tillsight|10\.0\.2\.2|(localhost|\d{1,3}(\.\d{1,3}){3}):(5001|8080|9099)/g;

export function findBundleViolations({ bytecode, sourcePaths }: Bundle): string[] {
  if (!sourcePaths.includes(ENTRY_PATH)) {
    return [`The source map does not list ${ENTRY_PATH}, so its paths cannot be checked`];
  }
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  const emulatorSettings = bytecode.toString('latin1').match(EMULATOR_SETTING_PATTERN) ?? [];
  return [
    ...developmentPaths.map((source) => `Contains the development module ${source}`),
    ...emulatorSettings.map((setting) => `Contains the emulator setting "${setting}"`),
  ];
}
