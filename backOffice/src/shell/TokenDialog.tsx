import { Modal, Text } from '@mantine/core';
import { noop } from 'es-toolkit/function';
import type { JSX } from 'react';

import { useSession } from '../api/session';
import { TokenForm } from './TokenForm';

/** Above every other dialog. */
const Z_INDEX = 600;

/** Asks for a new token over the current page, which keeps its unsaved edits. */
export function TokenDialog(): JSX.Element {
  const isRejected = useSession(session => session.isRejected);
  return (
    <Modal
      opened={isRejected}
      onClose={noop}
      title="Sign in again"
      withCloseButton={false}
      zIndex={Z_INDEX}
    >
      <Text mb="md">
        The server no longer accepts your admin token. Enter the current one to
        carry on; your edits are still here.
      </Text>
      <TokenForm />
    </Modal>
  );
}
