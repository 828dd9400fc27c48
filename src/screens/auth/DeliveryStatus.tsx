import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IntroHeading } from '../../components/IntroHeading';
import { Notice } from '../../components/Notice';
import type { DeliveryStatus } from './useDeliveryStatus';

interface DeliveryTexts {
  heading: { icon: IconName; title: string; accentTitle: string };
  /** Precedes the address. */
  introduction: string;
  notice?: ComponentProps<typeof Notice>;
}

const DELIVERY_TEXTS: Record<DeliveryStatus, DeliveryTexts> = {
  sent: {
    heading: { icon: 'mail-open', title: 'Check your', accentTitle: 'inbox' },
    introduction: 'Enter the six-digit code we sent to',
  },
  queued: {
    heading: { icon: 'time', title: 'Your code is', accentTitle: 'in line' },
    introduction: 'It is waiting to be sent to',
    notice: {
      tone: 'primary',
      message:
        'Mail is slow right now, so this can take a few minutes. There is no need to ask again.',
    },
  },
  bounced: {
    heading: { icon: 'mail', title: 'Check your', accentTitle: 'address' },
    introduction: 'We could not deliver your code to',
    notice: {
      tone: 'danger',
      message:
        'This address does not accept mail. Look for a typing error, or use another address.',
    },
  },
  expired: {
    heading: { icon: 'mail', title: 'Please try', accentTitle: 'again' },
    introduction: 'We could not send your code to',
    notice: { message: 'Mail was delayed for too long. Ask for a new code.' },
  },
};

export function DeliveryHeading({
  status,
  email,
}: {
  status: DeliveryStatus;
  email: string;
}): ReactElement {
  const { heading, introduction } = DELIVERY_TEXTS[status];
  return (
    <IntroHeading {...heading}>
      {introduction}
      {'\n'}
      <AppText variant="row">{email}</AppText>
    </IntroHeading>
  );
}

export function DeliveryNotice({
  status,
}: {
  status: DeliveryStatus;
}): ReactNode {
  const { notice } = DELIVERY_TEXTS[status];
  return notice && <Notice {...notice} />;
}
