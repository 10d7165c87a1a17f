import type { IconName } from '../Icon';

export const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Dashboard', icon: 'grid' },
  { name: 'sales', title: 'Sales', icon: 'receipt' },
  { name: 'inventory', title: 'Inventory', icon: 'cube' },
  { name: 'accounts', title: 'Accounts', icon: 'wallet' },
  { name: 'reports', title: 'Reports', icon: 'stats-chart' },
];
