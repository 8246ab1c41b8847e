import { Box, Group } from '@mantine/core';
import type { ComponentProps, PropsWithChildren } from 'react';
import { SearchInput } from '../SearchInput';

/** The search box above a table. `children` are its filters and actions. */
export function SearchToolbar({
  children,
  ...searchProps
}: PropsWithChildren<ComponentProps<typeof SearchInput>>) {
  return (
    <Group gap="md">
      <Box flex={1} miw={220} maw={360} mr="auto">
        <SearchInput {...searchProps} />
      </Box>
      {children}
    </Group>
  );
}
