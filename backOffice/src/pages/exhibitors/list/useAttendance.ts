import { useMutation } from '@tanstack/react-query';

import { api } from '../../../api/client';
import { confirmAction } from '../../../components/ConfirmDialog';
import { showErrorNotice, showNotice } from '../../../components/Notices';
import type { Exhibitor } from '../exhibitorFields';

interface Attendance {
  /** The exhibitor whose change is being saved. */
  pendingId: string | undefined;
  toggleNoShow: (exhibitor: Exhibitor) => Promise<void>;
}

export function useAttendance(): Attendance {
  const mutation = useMutation({
    mutationFn: async ({ id, isWithdrawn }: Exhibitor) => {
      const params = { path: { exhibitor_id: id } };
      await (isWithdrawn
        ? api.POST('/admin/exhibitors/{exhibitor_id}/restore', { params })
        : api.DELETE('/admin/exhibitors/{exhibitor_id}', { params }));
    },
    onSuccess: (_data, { name, isWithdrawn }) =>
      showNotice(
        isWithdrawn
          ? `${name} is listed again.`
          : `${name} is marked as a no-show.`,
      ),
    onError: showErrorNotice,
  });

  async function toggleNoShow(exhibitor: Exhibitor): Promise<void> {
    const isConfirmed = await confirmAction(
      exhibitor.isWithdrawn
        ? {
            title: `List ${exhibitor.name} again?`,
            message:
              'It returns to the app with its booth, stars, notes and recruiters.',
            confirmLabel: 'List again',
          }
        : {
            title: `Mark ${exhibitor.name} as a no-show?`,
            message:
              'It leaves the list and the map on every phone, and its upcoming interviews are canceled. Notes and assessments stay. You can list it again, but that does not bring the interviews back.',
            confirmLabel: 'Mark as no-show',
            isDestructive: true,
          },
    );
    if (isConfirmed) {
      mutation.mutate(exhibitor);
    }
  }

  return {
    pendingId: mutation.isPending ? mutation.variables.id : undefined,
    toggleNoShow,
  };
}
