import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [{ name: 'default', state: 'unpaired' }];
