import { Stack } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import classes from './PageFrame.module.css';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface PageFrameProps extends PageHeaderProps, PropsWithChildren {
  maxWidth?: number;
}

/** A scrolling page with a header, for tables and settings. */
export function PageFrame({
  maxWidth = 1280,
  children,
  ...header
}: PageFrameProps) {
  return (
    <div className={classes.frame}>
      <Stack gap="lg" maw={maxWidth} mih="100%" mx="auto">
        <PageHeader {...header} />
        {children}
      </Stack>
    </div>
  );
}
