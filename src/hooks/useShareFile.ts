import { useServices } from '../services/ServicesContext';

interface ShareableFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Writes a file and opens the share sheet. Dismissing it is a success. */
export function useShareFile(): (file: ShareableFile) => Promise<void> {
  const { fileStore, shareSheet } = useServices();

  return async ({ fileName, mimeType, bytes }) => {
    const uri = await fileStore.writeExportFile(fileName, bytes);
    await shareSheet.shareFile({ uri, fileName, mimeType });
  };
}
