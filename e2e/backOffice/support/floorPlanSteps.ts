import { expect, type Page } from '@playwright/test';

import type { BackendClient, Fair } from '../../../dev/backend/BackendClient';
import { BLOCK_ROW_COUNT, type BlockHall } from '../../support/blockHall';

interface Position {
  x: number;
  y: number;
}

export async function getLayout(api: BackendClient, fair: Fair) {
  const { data } = await api.admin.GET('/admin/fairs/{fair_id}/layout', {
    params: { path: { fair_id: fair.id } },
  });
  return data!;
}

export async function getPlanPoint(page: Page, { x, y }: Position) {
  const image = page.getByRole('img', { name: 'Floor plan' });
  await expect(image).toBeVisible();
  const box = (await image.boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Waits for the prompt to ask for `pinName`, such as "booth 101", and clicks `position`. */
export async function clickPlan(
  page: Page,
  pinName: string,
  position: Position,
) {
  await expect(page.getByText(`Click ${pinName}`)).toBeVisible();
  const { x, y } = await getPlanPoint(page, position);
  await page.mouse.click(x, y);
}

export async function uploadPlan(page: Page, name: string, buffer: Buffer) {
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/png';
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByLabel("Drop the venue's floor plan").locator('..').click();
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

export async function savePins(page: Page) {
  await page.getByRole('button', { name: 'Save pins' }).click();
  await expect(page.getByText('Pins saved')).toBeVisible();
}

/** Pins every booth and the entrance with two clicks a block, after two to set the tool up. */
export async function pinBlockHall(
  page: Page,
  { booths, entrance }: BlockHall,
) {
  const blockSize = BLOCK_ROW_COUNT * 2;
  await page.getByText('Block', { exact: true }).click();
  await page.getByLabel('Last booth').click();
  await page.keyboard.type(booths[blockSize - 1]!.label);
  for (let index = 0; index < booths.length; index += blockSize) {
    for (const booth of [booths[index]!, booths[index + blockSize - 1]!]) {
      await clickPlan(page, `booth ${booth.label}`, booth);
    }
  }
  await clickPlan(page, 'the entrance', entrance);
}
