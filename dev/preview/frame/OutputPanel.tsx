import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { PreviewControls } from '../previewControls';

interface OutputPanelProps {
  getControls: () => PreviewControls | undefined;
}

/** Stands in for the share sheet, the browser and the mail app. */
export function OutputPanel({ getControls }: OutputPanelProps): ReactNode {
  const { data: output } = useQuery({
    queryKey: ['output'],
    // The stand-ins append to their arrays; only a copy shows the change.
    queryFn: () => structuredClone(getControls()?.getOutput() ?? null),
  });
  if (!output || Object.values(output).flat().length === 0) {
    return null;
  }

  return (
    <section>
      <h2>Shared and opened by the app</h2>
      {output.sharedFiles.map(({ fileName, base64Content }, index) => (
        <a
          key={index}
          download={fileName}
          href={`data:application/octet-stream;base64,${base64Content}`}
        >
          {fileName}
        </a>
      ))}
      {output.openedUrls.map((url, index) => (
        <a key={index} href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      ))}
      {output.sharedTexts.map(({ subject, message }, index) => (
        <article key={index}>
          <strong>{subject}</strong>
          <pre>{message}</pre>
        </article>
      ))}
    </section>
  );
}
