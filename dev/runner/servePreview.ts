import { EXPO_ROOTS } from './expoRoots';
import { serveWebExport } from './webExport';

/** Builds the browser preview and serves it on a free port, with no development server. */
export function servePreview() {
  return serveWebExport(EXPO_ROOTS.preview);
}
