import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function typeInput(page: Page, text: string): Promise<void> {
  return page.getByLabel('Text to translate').fill(text);
}

export async function submitText(page: Page, text: string): Promise<void> {
  await typeInput(page, text);
  await pressButton(page, 'Translate');
}

export function openDialectPicker(page: Page): Promise<void> {
  return pressButton(page, /\((default|auto|manual)\)$/);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Drags the row named `name` by `distance` pixels, and leaves the pointer down. */
export async function dragLeft(page: Page, name: RegExp, distance = 130): Promise<void> {
  const row = page.getByRole('button', { name });
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row ${name} is not visible.`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - distance, box.y + box.height / 2, { steps: 12 });
}
