import type { Role } from '@crewlight/client-core/api/generated-api';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';

export const MANAGER_ROLES: Role[] = ['admin', 'manager'];
export const ALL_ROLES: Role[] = [...MANAGER_ROLES, 'employee'];

export interface RailItem {
  path: string;
  icon: LucideIcon;
  /** The label is also the browser tab's title on every page under `path`. */
  getLabel: (t: TFunction) => string;
  /** Renders a CountBadge, which the rail positions over the icon. */
  Badge?: ComponentType;
  isInFooter?: boolean;
}

/** A section of the console. features.ts lists them all. */
export interface ConsoleFeature {
  /** Other roles get neither the routes, the rail item nor `Background`. */
  roles: Role[];
  /** Load pages with `createLazyRoute`, so that each gets its own chunk. */
  routes: RouteObject[];
  railItem?: RailItem;
  /** Mounted on every page while signed in, for subscriptions and shared dialogs. */
  Background?: ComponentType;
}
