import { createUniqueEmail } from '../../dev/backend/BackendClient';
import { expect, test } from './support/fixtures';

test('moves a handled message out of the open ones', async ({
  api,
  fair,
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
  await office.openFair(fair, 'inbox');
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

test('reports an e-mail that was not delivered', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair();
  const { data: request } = await api.admin.POST('/invite-requests', {
    body: {
      fairId: fair.id,
      name: 'Dana Whitfield',
      email: createUniqueEmail('bounce'),
      organization: 'Cedar Ridge',
    },
  });
  await api.admin.POST('/admin/invite-requests/{request_id}/decline', {
    params: { path: { request_id: request!.id } },
  });
  await expect
    .poll(async () =>
      JSON.stringify((await api.admin.GET('/admin/feedback')).data),
    )
    .toContain(fair.name);

  await office.openFair(fair, 'inbox');
  await page.getByLabel('Search messages').fill(fair.name);

  await expect(page.getByRole('article')).toContainText('E-mail not delivered');
  await captureScreen('inbox-bounce');
});
