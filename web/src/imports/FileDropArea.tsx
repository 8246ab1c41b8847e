import { Button, Text, ThemeIcon, Title } from '@mantine/core';
import { FileUp } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './FileDropArea.module.css';

export const ACCEPTED_FILE_TYPES = '.csv,.tsv,.txt,.xlsx';

/** A transparent file input covers the area, so the browser handles click, keyboard and drop. */
export function FileDropArea({
  onChoose,
}: {
  onChoose: (file: File) => unknown;
}) {
  const { t } = useTranslation();
  const [isDragOver, setIsDragOver] = useState(false);
  return (
    <div className={classes.area} data-drag-over={isDragOver}>
      <ThemeIcon variant="light" color="accent" size={56} radius="50%" mb="md">
        <FileUp size={26} strokeWidth={1.75} />
      </ThemeIcon>
      <Title order={2}>{t('imports.upload.title')}</Title>
      <Text size="sm" c="dimmed">
        {t('imports.upload.description')}
      </Text>
      <Button component="span" mt="md" mb="xs" aria-hidden>
        {t('imports.upload.choose')}
      </Button>
      <Text size="xs" c="dimmed">
        {t('imports.upload.limits')}
      </Text>
      <input
        type="file"
        className={classes.input}
        accept={ACCEPTED_FILE_TYPES}
        aria-label={t('imports.upload.choose')}
        title=""
        onDragEnter={() => setIsDragOver(true)}
        onDragLeave={() => setIsDragOver(false)}
        onDrop={() => setIsDragOver(false)}
        onChange={({ currentTarget: { files } }) =>
          files?.[0] && onChoose(files[0])
        }
      />
    </div>
  );
}
