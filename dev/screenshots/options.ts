import { parseArgs } from 'node:util';

import { z } from 'zod';

const THEMES = ['dark', 'light'] as const;
export const DEFAULT_WIDTH = 390;

const argumentsSchema = z.object({
  only: z.string().default(''),
  width: z.coerce.number().int().min(240).max(2000).default(DEFAULT_WIDTH),
  height: z.coerce.number().int().min(240).max(8000).default(844),
  theme: z.enum(THEMES).optional(),
  'font-scale': z.coerce.number().min(0.5).max(4).default(1),
  output: z.string().default('screenshots'),
});

export type CaptureOptions = ReturnType<typeof parseOptions>;

export function parseOptions() {
  const names = Object.keys(argumentsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' as const }])),
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(
      result.error.issues.map(({ path, message }) => `--${path}: ${message}`).join('\n'),
    );
  }
  const { only, width, height, theme, output, 'font-scale': fontScale } = result.data;
  const themes = theme ? [theme] : THEMES;
  const namePattern = new RegExp(only);
  return { namePattern, width, height, themes, fontScale, outputDirectory: output };
}
