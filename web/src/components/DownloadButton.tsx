import type { HttpRequest } from '@crewlight/client-core/api/http-client';
import { Button, type ButtonProps } from '@mantine/core';
import { Download } from 'lucide-react';
import { useFileDownload } from '../hooks/use-file-download';

interface DownloadButtonProps extends ButtonProps {
  request: HttpRequest;
  fileName: string;
  onDownloaded?: () => void;
}

export function DownloadButton({
  request,
  fileName,
  onDownloaded,
  ...buttonProps
}: DownloadButtonProps) {
  const { downloadFile, isDownloading } = useFileDownload();

  async function handleClick() {
    if (await downloadFile(request, fileName)) {
      onDownloaded?.();
    }
  }

  return (
    <Button
      leftSection={<Download size={18} />}
      loading={isDownloading}
      onClick={() => void handleClick()}
      {...buttonProps}
    />
  );
}
