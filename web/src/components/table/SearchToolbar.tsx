import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { SearchInput } from '../SearchInput';
import classes from './SearchToolbar.module.css';

interface SearchToolbarProps
  extends PropsWithChildren, ComponentProps<typeof SearchInput> {
  filters?: ReactNode;
}

/** The search box above a table. `children` is the page's main action. */
export function SearchToolbar({
  filters,
  children,
  ...searchProps
}: SearchToolbarProps) {
  return (
    <div className={classes.toolbar}>
      <div className={classes.search}>
        <SearchInput {...searchProps} />
      </div>
      {filters && <div className={classes.filters}>{filters}</div>}
      {children}
    </div>
  );
}
