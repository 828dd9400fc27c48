import { Card, Center, Stack, Text, Title } from '@mantine/core';
import type { JSX } from 'react';

import { Logo } from '../components/Logo';
import { colors } from '../theme/values';
import { TokenForm } from './TokenForm';

export function SignInPage(): JSX.Element {
  return (
    <Center component="main" mih="100vh" p="md">
      <title>Sign in · Fair Planner</title>
      <Stack align="center" w={420}>
        <Logo size={84} />
        <Title order={1} fz={36} lh={1.15} lts={-0.8} ta="center">
          Run your next{' '}
          <Text span inherit display="block" c={colors.accent}>
            hiring fair
          </Text>
        </Title>
        <Text c="dimmed" ta="center">
          This is the organizers' side of Teacher Fair Planner. Whoever runs
          your server has the admin token.
        </Text>
        <Card w="100%" padding="xl" mt="xs">
          <TokenForm />
        </Card>
      </Stack>
    </Center>
  );
}
