import { pressButton } from './support/controls';
import { getStar, getStars, starExhibitors } from './support/exhibitors';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ api, device }) => {
  const fair = await api.createFair();
  await api.importExhibitors(fair.id, [{ name: 'Alder' }, { name: 'Birch' }]);
  await device.signIn(await api.createSeeker(), fair);
});

test('a double tap on a star spares the favorite that slides under it', async ({
  page,
}) => {
  await starExhibitors(page, ['Alder', 'Birch']);
  await page.getByRole('checkbox', { name: 'Favorites', exact: true }).click();

  await getStar(page, 'Alder').dblclick({ delay: 60 });

  await expect(page.getByText('Removed Alder from favorites.')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getStars(page)).toHaveCount(2);
});

test('a double tap leaves open the sheet that it opened', async ({ page }) => {
  await page
    .getByRole('button', { name: 'Filters', exact: true })
    .dblclick({ delay: 60 });

  await pressButton(page, 'Show 2 exhibitors');

  await expect(page.getByRole('dialog')).toBeHidden();
});
