import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

const SALES_TAB = { state: 'synced', path: '/sales' } as const;

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();
const searchSales = (page: Page, text: string) => page.getByLabel('Search sales').fill(text);

export const scenarios: Scenario[] = [
  { ...SALES_TAB, name: 'list' },
  { ...SALES_TAB, name: 'extreme', state: 'extreme' },
  { ...SALES_TAB, name: 'empty', state: 'empty' },
  { ...SALES_TAB, name: 'loading', beforeLaunch: ({ controls }) => controls.hangFileReads() },
  { ...SALES_TAB, name: 'search', steps: ({ page }) => searchSales(page, 'cafe milk') },
  { ...SALES_TAB, name: 'status-sheet', steps: ({ page }) => pressButton(page, 'Status:') },
  { ...SALES_TAB, name: 'date-sheet', steps: ({ page }) => pressButton(page, 'Dates:') },
  {
    ...SALES_TAB,
    name: 'sheet-closed',
    async steps({ page }) {
      const closeActions = [
        () => pressButton(page, 'Close'),
        () => page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } }),
        () => page.getByRole('radio', { name: 'Unpaid' }).click(),
      ];
      for (const closeSheet of [...closeActions, ...closeActions]) {
        await pressButton(page, 'Status:');
        await closeSheet();
        await page.getByRole('dialog').waitFor({ state: 'detached' });
      }
    },
  },
  {
    ...SALES_TAB,
    name: 'filtered-scrolled',
    path: '/sales?from=2027-01-02&to=2027-01-08&status=paid',
    async steps({ page }) {
      await page.getByRole('button', { name: 'INV-' }).first().hover();
      for (let stepCount = 0; stepCount < 15; stepCount++) await page.mouse.wheel(0, 700);
    },
  },
  {
    ...SALES_TAB,
    name: 'no-match',
    async steps({ page }) {
      await searchSales(page, 'trampoline');
      await page.getByText('No matching sales').waitFor();
    },
  },
  {
    ...SALES_TAB,
    name: 'calendar',
    async steps({ page }) {
      await pressButton(page, 'Dates:');
      await page.getByRole('radio', { name: 'Custom range' }).click();
      await pressButton(page, 'Friday 1 January');
      await pressButton(page, 'Wednesday 6 January');
    },
  },
  {
    ...SALES_TAB,
    name: 'no-cache',
    state: 'noCache',
    beforeLaunch: ({ controls }) => controls.setOnline(false),
  },
];
