import { Box, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** A null `text` selects the standard notice. Indented to the titles of the SettingsRows around it. */
export function TrackingNoticeText({ text }: { text: string | null }) {
  const { t } = useTranslation();
  return (
    <Box px={52} py="xl">
      <Text
        size="sm"
        lh={1.6}
        maw="75ch"
        style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      >
        {text ?? t('privacy.notice.standardText')}
      </Text>
    </Box>
  );
}
