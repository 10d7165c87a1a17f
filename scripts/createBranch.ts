import { createBranch } from '../functions/src/branches';
import { runOperatorCommand } from './operatorCommand';

void runOperatorCommand(['name', 'currency', 'time-zone'], (firestore, getOption) =>
  createBranch(firestore, {
    name: getOption('name'),
    currency: getOption('currency').toUpperCase(),
    timeZone: getOption('time-zone'),
  }),
);
