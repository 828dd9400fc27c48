import { type JSX, useState } from 'react';

import { useFair } from '../../hooks/useFair';
import { InviteReview } from './InviteReview';
import { RosterView } from './RosterView';

interface Upload {
  id: string;
  fairId: string;
  file: File;
}

export function RecruitersPage(): JSX.Element {
  const { id: fairId } = useFair();
  const [upload, setUpload] = useState<Upload | null>(null);

  function reviewFile(file: File): void {
    setUpload({ id: crypto.randomUUID(), fairId, file });
  }

  function closeReview(): void {
    setUpload(null);
    scrollTo(0, 0);
  }

  return upload?.fairId === fairId ? (
    <InviteReview
      key={upload.id}
      uploadId={upload.id}
      file={upload.file}
      onFileChange={reviewFile}
      onClose={closeReview}
    />
  ) : (
    <RosterView key={fairId} onListFile={reviewFile} />
  );
}
