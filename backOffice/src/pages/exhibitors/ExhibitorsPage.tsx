import { type JSX, useState } from 'react';

import { useFair } from '../../hooks/useFair';
import { ImportReview } from './importing/ImportReview';
import { ExhibitorListView } from './list/ExhibitorListView';
import { LogoReview } from './logos/LogoReview';

/** `id` keeps the choices and cached previews of two uploads apart. */
type Upload = { id: string; fairId: string } & (
  { listFile: File } | { logoFiles: File[] }
);

export function ExhibitorsPage(): JSX.Element {
  const { id: fairId } = useFair();
  const [upload, setUpload] = useState<Upload | null>(null);

  function showUpload(nextUpload: Upload | null): void {
    setUpload(nextUpload);
    scrollTo(0, 0);
  }

  function reviewList(listFile: File): void {
    showUpload({ id: crypto.randomUUID(), fairId, listFile });
  }

  function reviewLogos(logoFiles: File[]): void {
    showUpload({ id: crypto.randomUUID(), fairId, logoFiles });
  }

  if (upload?.fairId !== fairId) {
    return (
      <ExhibitorListView
        key={fairId}
        onListFile={reviewList}
        onLogoFiles={reviewLogos}
      />
    );
  }
  return 'listFile' in upload ? (
    <ImportReview
      key={upload.id}
      uploadId={upload.id}
      file={upload.listFile}
      onFileChange={reviewList}
      onClose={() => showUpload(null)}
    />
  ) : (
    <LogoReview
      uploadId={upload.id}
      files={upload.logoFiles}
      onClose={() => showUpload(null)}
    />
  );
}
