import { findBundleViolations } from './bundleRules';

const checkBundle = (sourcePaths, text = '') =>
  findBundleViolations({ sourcePaths, bytecode: Buffer.from(text) });

it("accepts a library's own dev directory and Metro's default address", () => {
  const sourcePaths = ['/index.ts', '/node_modules/library/dev/index.js'];
  expect(checkBundle(sourcePaths, 'http://localhost:8081')).toEqual([]);
});

it.each(['/dev/emulatorBackend.ts', '/test/fakes/push.ts', '/src/app/index.test.tsx'])(
  'rejects the module %s',
  (source) => {
    expect(checkBundle(['/index.ts', source])).toEqual([expect.stringContaining(source)]);
  },
);

it.each(['127.0.0.1:9099', 'localhost:8080', '10.0.2.2', 'demo-tillsight'])(
  'rejects the emulator setting %s',
  (setting) => {
    expect(checkBundle(['/index.ts'], `a${setting}b`)).toEqual([expect.stringContaining(setting)]);
  },
);

it('rejects a source map with an unknown path format', () => {
  expect(checkBundle(['../index.ts'])).toEqual([expect.stringContaining('cannot be checked')]);
});
