import type { ScenarioContext } from './scenario';

/** Returns a step that presses the first button matching each of `names` in turn. */
export function createPressStep(...names: (string | RegExp)[]) {
  return async ({ page }: ScenarioContext) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

/** Searches the open tab for `text`, and opens the first row that contains it. */
export async function openSearchResult(context: ScenarioContext, text: string | undefined) {
  if (!text) throw new Error('The starting state has no record for this scenario.');
  await context.page.getByRole('searchbox').fill(text);
  await createPressStep(text)(context);
}
