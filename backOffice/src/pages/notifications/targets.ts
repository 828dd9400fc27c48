import type { ComboboxItem } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';

import { api, getData } from '../../api/client';
import { useTips } from '../tips/tips';
import type { Notification } from './useAdminNotifications';

type Target = Pick<Notification, 'targetType' | 'targetId'>;

export const NO_TARGET = 'none';

/** Returns one string, for use as the value of an option. */
export function encodeTarget({ targetType, targetId }: Target): string {
  return targetId ? `${targetType}:${targetId}` : NO_TARGET;
}

export function decodeTarget(value: string): Target {
  const [targetType, targetId = null] = value.split(':');
  return { targetType: targetType as Target['targetType'], targetId };
}

/** Returns what a notification can open, or undefined until that has loaded. */
export function useTargetOptions(fairId: string): ComboboxItem[] | undefined {
  const tips = useTips(fairId).data;
  const exhibitors = useQuery({
    queryKey: ['targetExhibitors', fairId],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/exhibitors', {
          params: { path: { fair_id: fairId } },
        }),
      ),
  }).data;
  return (
    tips &&
    exhibitors && [
      ...exhibitors.map(({ id, name, city }) => ({
        value: encodeTarget({ targetType: 'exhibitor', targetId: id }),
        label: city ? `${name} (${city})` : name,
      })),
      ...tips.map(({ id, title }) => ({
        value: encodeTarget({ targetType: 'tip', targetId: id }),
        label: `Tip: ${title}`,
      })),
    ]
  );
}
