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
