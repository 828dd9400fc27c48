import { Button, Checkbox, PasswordInput, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage, hasErrorCode } from '../api/ApiError';
import { api } from '../api/client';
import { startSession } from '../api/session';

const INVALID_TOKEN_MESSAGE = "That isn't this server's admin token.";
/** An HTTP header cannot carry other characters. */
const TOKEN_PATTERN = /^[\s!-~]+$/;

interface TokenValues {
  adminToken: string;
  isPersistent: boolean;
}

async function signIn(values: TokenValues): Promise<void> {
  const adminToken = values.adminToken.trim();
  await api.GET('/admin/fairs', {
    headers: { Authorization: `Bearer ${adminToken}` },
  });
  startSession(adminToken, values.isPersistent);
}

export function TokenForm(): JSX.Element {
  const form = useForm<TokenValues>({
    defaultValues: { adminToken: '', isPersistent: false },
  });
  const signInMutation = useMutation({
    mutationFn: signIn,
    onError: error =>
      form.setError('adminToken', {
        message: hasErrorCode(error, 'admin_token_invalid')
          ? INVALID_TOKEN_MESSAGE
          : getErrorMessage(error),
      }),
  });
  return (
    <form onSubmit={form.handleSubmit(values => signInMutation.mutate(values))}>
      <Stack>
        <PasswordInput
          label="Admin token"
          autoComplete="current-password"
          autoFocus
          data-autofocus
          error={form.formState.errors.adminToken?.message}
          {...form.register('adminToken', {
            required: 'Paste the admin token.',
            pattern: { value: TOKEN_PATTERN, message: INVALID_TOKEN_MESSAGE },
          })}
        />
        <Checkbox
          label="Keep me signed in on this computer"
          {...form.register('isPersistent')}
        />
        <Button type="submit" mt="xs" loading={signInMutation.isPending}>
          Sign in
        </Button>
      </Stack>
    </form>
  );
}
