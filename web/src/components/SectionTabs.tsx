import type { ComponentType } from 'react';
import { NavLink } from 'react-router';
import classes from './SectionTabs.module.css';

interface SectionTab {
  path: string;
  label: string;
  Badge?: ComponentType;
}

interface SectionTabsProps {
  label: string;
  tabs: SectionTab[];
}

/** Links to the pages of one section of the console. */
export function SectionTabs({ label, tabs }: SectionTabsProps) {
  return (
    <nav className={classes.tabs} aria-label={label}>
      {tabs.map(({ path, label: tabLabel, Badge }) => (
        <NavLink key={path} to={path} className={classes.tab} end>
          {tabLabel}
          {Badge && <Badge />}
        </NavLink>
      ))}
    </nav>
  );
}
