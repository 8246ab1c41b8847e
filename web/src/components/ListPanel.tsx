import { Stack } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import classes from './ListPanel.module.css';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface ListPanelProps extends PageHeaderProps, PropsWithChildren {
  /** Search and filters, which stay visible while `children` scroll. */
  controls?: ReactNode;
}

/** The left column of a split page. Give its sibling `flex: 1`. */
export function ListPanel({ controls, children, ...header }: ListPanelProps) {
  return (
    <section className={classes.panel} aria-label={header.title}>
      <Stack gap="md" px="lg" pt={14} pb="md">
        <PageHeader {...header} />
        {controls && <Stack gap="sm">{controls}</Stack>}
      </Stack>
      <div className={classes.body}>{children}</div>
    </section>
  );
}
