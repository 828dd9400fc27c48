import { createUniqueEmail } from '../../dev/backend/BackendClient';
import { expect, test } from './support/fixtures';

test('moves a handled message out of the open ones', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const replyEmail = createUniqueEmail('maya');
  await api.admin.POST('/feedback', {
    body: {
      replyEmail,
      message: 'Is the north garage step-free?\nI use a <b>wheelchair</b>.',
    },
  });
  await office.openFair(await api.createFair(), 'inbox');
  await page.getByLabel('Search messages').fill(replyEmail);
  const message = page.getByRole('article');
  await expect(message).toContainText('<b>wheelchair</b>');
  await captureScreen('inbox');

  await message.getByRole('button', { name: 'Mark as handled' }).click();

  await expect(page.getByText('No open messages')).toBeVisible();
  await captureScreen('inbox-empty');
  await page.getByText('Handled (1)').click();
  await expect(message.getByRole('button', { name: 'Reopen' })).toBeVisible();
});
