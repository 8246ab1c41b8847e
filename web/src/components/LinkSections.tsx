import type { Section } from '@crewlight/client-core/format/sections';
import type { ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import classes from './LinkSections.module.css';

interface LinkSectionsProps<Item> {
  sections: Section<Item>[];
  /** Returns a LinkRow. */
  renderRow: (item: Item) => ReactNode;
}

export function LinkRow(props: LinkProps) {
  return <Link className={classes.row} {...props} />;
}

/** Lists of links under small titles, such as days. */
export function LinkSections<Item extends { id: string }>({
  sections,
  renderRow,
}: LinkSectionsProps<Item>) {
  return sections.map(({ title, data }) => (
    <div key={title}>
      <div className={classes.title} aria-hidden>
        {title}
      </div>
      <ul className={classes.list} aria-label={title}>
        {data.map(item => (
          <li key={item.id}>{renderRow(item)}</li>
        ))}
      </ul>
    </div>
  ));
}
