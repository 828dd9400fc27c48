import { createUniqueEmail } from '../../dev/backend/BackendClient';
import { expect, test } from '../support/fixtures';
import {
  createWrongCode,
  enterSignInCode,
  requestSignInCode,
} from '../support/signInSteps';

test('Login', async ({ device, page, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: 'Send my code' });
  await device.launch();
  await expect(sendButton).toBeVisible();
  await captureScreen('login');

  await page.getByRole('button', { name: 'I have an invite code' }).click();
  await sendButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('login-invalid');

  await device.setOffline(true);
  await page.getByRole('textbox', { name: 'E-mail' }).fill('maya@example.edu');
  await sendButton.click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen('login-offline');
});

test('a queued code that bounces', async ({ device, page, captureScreen }) => {
  const delivery = { id: 'delivery', status: 'queued' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/auth/request-code', route =>
    route.fulfill({ status: 202, json: delivery, headers }),
  );
  await page.route('**/auth/code-deliveries/*', route =>
    route.fulfill({ json: delivery, headers }),
  );
  await device.launch();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('maya@exmaple.edu');
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByText(/waiting to be sent/)).toBeVisible();
  await captureScreen('verify-code-queued');

  delivery.status = 'bounced';
  await expect(page.getByText('Correct the address')).toBeVisible();
  await captureScreen('verify-code-bounced');
});

test('sign-in code and Role Choice', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  await api.createFair();
  await device.launch();
  const code = await requestSignInCode(
    page,
    api,
    createUniqueEmail('maya'),
    'AAAA-BBBB-CCCC',
  );
  await enterSignInCode(page, '482');
  await captureScreen('verify-code');

  await enterSignInCode(page, createWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('verify-code-error');

  await enterSignInCode(page, code);
  await expect(page.getByRole('alert')).toContainText(/invite code/i);
  await captureScreen('verify-code-invite-error');

  await page.getByRole('textbox', { name: 'Invite code' }).clear();
  await page.getByRole('button', { name: 'Sign in without an invite' }).click();
  await expect(page.getByRole('button', { name: 'Job seeker' })).toBeVisible();
  await captureScreen('role-choice');
});
