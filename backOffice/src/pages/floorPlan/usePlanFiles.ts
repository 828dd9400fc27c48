import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { api, buildMultipart, getData } from '../../api/client';
import type { Schemas } from '../../api/types';
import { showNotice } from '../../components/Notices';
import { useFair } from '../../hooks/useFair';
import { formatCount, formatNumber } from '../../utils/format';
import { saveOrConfirmOverwrite } from '../../utils/saveOrConfirmOverwrite';

export interface PageChoice {
  file: File;
  pages: Schemas['PlanPage'][];
  /** The version of the plan that was shown when the file was chosen, or 0. */
  previousVersion: number;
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
  uploadPages: (choice: PageChoice, pageNumbers: number[]) => void;
  cancelPageChoice: () => void;
  importCoordinates: (file: File) => void;
}

const OVERWRITE_PROMPT = {
  title: 'Replace a newer floor plan?',
  message:
    'A floor plan was uploaded in another tab, or by someone else, after you opened this page.',
  confirmLabel: 'Use mine',
  cancelLabel: 'Keep theirs',
};

/** `planVersion` is 0 while the fair has no plan. */
export function usePlanFiles(planVersion: number): PlanFiles {
  const params = { path: { fair_id: useFair().id } };
  const [pageChoice, setPageChoice] = useState<PageChoice | null>(null);
  const [importCount, setImportCount] = useState(0);

  async function storePlan(
    file: File,
    numbers: number[],
    previousVersion: number,
  ): Promise<string[]> {
    const { version, positionedLabels, unpositionedLabels } =
      await saveOrConfirmOverwrite(
        shouldOverwrite =>
          getData(
            api.PUT('/admin/fairs/{fair_id}/floor-plan', {
              params,
              ...buildMultipart({
                file,
                pageNumbers: numbers.join(),
                previousVersion: shouldOverwrite ? null : previousVersion,
              }),
            }),
          ),
        OVERWRITE_PROMPT,
      );
    setPageChoice(null);
    const boothCount = positionedLabels.length + unpositionedLabels.length;
    showNotice(
      `Plan uploaded, with a pin for ${formatNumber(positionedLabels.length)} of ${formatCount(boothCount, 'booth')}`,
    );
    return version > 1 && positionedLabels.length > 0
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
      return storePlan(file, [], planVersion);
    }
    setPageChoice({ file, pages, previousVersion: planVersion });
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
    onError: failure => {
      // The organizer chose to keep the newer plan.
      if (hasErrorCode(failure, 'edit_conflict')) {
        setPageChoice(null);
      }
    },
  });

  return {
    pageChoice,
    isPending,
    error: hasErrorCode(error, 'edit_conflict') ? null : error,
    warnings: data ?? [],
    importCount,
    uploadPlan: file => mutate(() => storePlanOrListPages(file)),
    uploadPages: ({ file, previousVersion }, numbers) =>
      mutate(() => storePlan(file, numbers, previousVersion)),
    cancelPageChoice: () => {
      setPageChoice(null);
      reset();
    },
    importCoordinates: file => mutate(() => storeCoordinates(file)),
  };
}
