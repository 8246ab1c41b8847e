import { CloseButton } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusRestore } from '../hooks/use-focus-restore';
import classes from './DetailPanel.module.css';

interface DetailPanelProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** The right column of a split page. It must directly follow the ListPanel. */
export function DetailPanel({ label, onClose, children }: DetailPanelProps) {
  const { t } = useTranslation();
  useFocusRestore();
  useHotkeys([['Escape', handleEscape]]);

  /** A dialog or a menu closes itself first. */
  function handleEscape({ target }: KeyboardEvent) {
    const isInOverlay =
      target instanceof Element &&
      target.closest('[role=dialog], [role=menu]') !== null;
    if (!isInOverlay) {
      onClose();
    }
  }

  return (
    <section className={classes.detailPanel} aria-label={label}>
      <CloseButton
        pos="absolute"
        top={18}
        right={8}
        size={36}
        iconSize={22}
        radius="xl"
        aria-label={t('common.close')}
        onClick={onClose}
      />
      {children}
    </section>
  );
}
