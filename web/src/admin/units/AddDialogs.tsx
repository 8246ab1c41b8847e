import type { PositionSource } from '@crewlight/client-core/api/generated-api';
import { Stack, Text, ThemeIcon, UnstyledButton } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { TwoLineText } from '../../components/TwoLineText';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import { SOURCE_ICONS } from '../../units/unit-icons';
import classes from '../OptionCard.module.css';
import { InviteDialog } from '../users/InviteDialog';
import { DeviceDialog } from './DeviceDialog';

/** `add` asks for the source, and a source opens its form. */
export type AddDialogName = 'add' | PositionSource;

const SOURCES: PositionSource[] = ['app', 'tracker', 'network'];

function SourceButton({ source }: { source: PositionSource }) {
  const { t } = useTranslation();
  const { openDialog } = useUrlDialog<AddDialogName>();
  const Icon = SOURCE_ICONS[source];
  return (
    <UnstyledButton
      className={classes.card}
      py="md"
      onClick={() => openDialog(source)}
    >
      <ThemeIcon variant="light" size={40} radius="50%">
        <Icon size={20} />
      </ThemeIcon>
      <TwoLineText
        title={t(`admin.add.${source}.title`)}
        subtitle={t(`admin.add.${source}.description`)}
        isWrapped
      />
      <ChevronRight size={18} />
    </UnstyledButton>
  );
}

export function AddDialogs() {
  const { t } = useTranslation();
  const { dialogName, closeDialog } = useUrlDialog<AddDialogName>();
  switch (dialogName) {
    case 'add':
      return (
        <Dialog title={t('admin.add.title')} onClose={closeDialog}>
          <Stack gap="sm">
            <Text size="sm" c="dimmed" mb="sm">
              {t('admin.add.description')}
            </Text>
            {SOURCES.map(source => (
              <SourceButton key={source} source={source} />
            ))}
          </Stack>
        </Dialog>
      );
    case 'app':
      return <InviteDialog onClose={closeDialog} />;
    case 'tracker':
    case 'network':
      return <DeviceDialog source={dialogName} onClose={closeDialog} />;
    default:
      return null;
  }
}
