import { Group, Title } from '@mantine/core';
import type { PropsWithChildren } from 'react';

/** `children` is a detail or an action at the end of the line. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Group justify="space-between" wrap="nowrap" mih={28}>
      <Title order={2}>{title}</Title>
      {children}
    </Group>
  );
}
