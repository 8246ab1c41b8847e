import { Group, Stack, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import classes from './SettingsSection.module.css';
import { TwoLineText } from './TwoLineText';

/** A card with a divider between its children. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Stack component="section" gap="sm" mt="sm">
      <Title order={2}>{title}</Title>
      <div className={classes.card}>{children}</div>
    </Stack>
  );
}

interface SettingsRowProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  description?: string;
}

/** `children` is the control at the end of the row. */
export function SettingsRow({
  icon: Icon,
  title,
  description,
  children,
}: SettingsRowProps) {
  return (
    <Group gap="lg" wrap="nowrap">
      <Icon size={20} strokeWidth={1.75} className={classes.icon} />
      <TwoLineText title={title} subtitle={description} isWrapped />
      {children}
    </Group>
  );
}
