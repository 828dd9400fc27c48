import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { api, buildMultipart, getData } from '../../api/client';
import type { Schemas } from '../../api/types';
import { showNotice } from '../../components/Notices';
import { useFair } from '../../hooks/useFair';
import { formatCount, formatNumber } from '../../utils/format';

export interface PageChoice {
  file: File;
  pages: Schemas['PlanPage'][];
}

export interface PlanFiles {
  /** Set while a PDF with several pages waits for `uploadPages`. */
  pageChoice: PageChoice | null;
  isPending: boolean;
  error: Error | null;
  warnings: string[];
  /** Rises with each file that replaced the plan or its pins. */
  importCount: number;
  uploadPlan: (file: File) => void;
  uploadPages: (file: File, pageNumbers: number[]) => void;
  cancelPageChoice: () => void;
  importCoordinates: (file: File) => void;
}

export function usePlanFiles(hasPlan: boolean): PlanFiles {
  const params = { path: { fair_id: useFair().id } };
  const [pageChoice, setPageChoice] = useState<PageChoice | null>(null);
  const [importCount, setImportCount] = useState(0);

  async function storePlan(file: File, numbers: number[]): Promise<string[]> {
    const { positionedLabels, unpositionedLabels } = await getData(
      api.PUT('/admin/fairs/{fair_id}/floor-plan', {
        params,
        ...buildMultipart({ file, pageNumbers: numbers.join() }),
      }),
    );
    setPageChoice(null);
    const boothCount = positionedLabels.length + unpositionedLabels.length;
    showNotice(
      `Plan uploaded, with a pin for ${formatNumber(positionedLabels.length)} of ${formatCount(boothCount, 'booth')}`,
    );
    return hasPlan && positionedLabels.length > 0
      ? [
          'The plan was replaced. Check that the pins are still on their booths.',
        ]
      : [];
  }

  async function storePlanOrListPages(file: File): Promise<string[]> {
    const pages = file.type.startsWith('image/')
      ? []
      : await getData(
          api.POST('/admin/floor-plan-pages', buildMultipart({ file })),
        );
    if (pages.length === 0) {
      return storePlan(file, []);
    }
    setPageChoice({ file, pages });
    return [];
  }

  async function storeCoordinates(file: File): Promise<string[]> {
    const { warnings } = await getData(
      api.POST('/admin/fairs/{fair_id}/booths/import', {
        params,
        ...buildMultipart({ file }),
      }),
    );
    showNotice('Coordinates imported');
    return warnings;
  }

  // One mutation for all three, so that only the latest error and warnings show.
  const { mutate, reset, isPending, error, data } = useMutation({
    mutationFn: (send: () => Promise<string[]>) => send(),
    onSuccess: () => setImportCount(count => count + 1),
  });

  return {
    pageChoice,
    isPending,
    error,
    warnings: data ?? [],
    importCount,
    uploadPlan: file => mutate(() => storePlanOrListPages(file)),
    uploadPages: (file, numbers) => mutate(() => storePlan(file, numbers)),
    cancelPageChoice: () => {
      setPageChoice(null);
      reset();
    },
    importCoordinates: file => mutate(() => storeCoordinates(file)),
  };
}
