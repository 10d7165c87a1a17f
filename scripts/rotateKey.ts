import { rotateApiKey } from '../functions/src/branches';
import { runOperatorCommand } from './operatorCommand';

void runOperatorCommand(['branch-id'], (firestore, getOption) =>
  rotateApiKey(firestore, getOption('branch-id')),
);
