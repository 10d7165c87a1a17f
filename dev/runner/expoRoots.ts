import path from 'node:path';

export const EXPO_ROOTS = {
  preview: path.resolve(__dirname, '../preview'),
  device: path.resolve(__dirname, '../device'),
};

export type Target = keyof typeof EXPO_ROOTS;
