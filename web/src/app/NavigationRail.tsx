import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { Logo } from '../components/Logo';
import { AccountMenu } from './AccountMenu';
import type { RailItem } from './feature';
import { getRailItems } from './features';
import classes from './NavigationRail.module.css';

function RailLink({ path, icon: Icon, getLabel, Badge }: RailItem) {
  const { t } = useTranslation();
  return (
    <NavLink to={path} className={classes.link}>
      <span className={classes.icon}>
        <Icon size={20} strokeWidth={1.75} />
      </span>
      <span className={classes.label}>{getLabel(t)}</span>
      {Badge && (
        <span className={classes.badge}>
          <Badge />
        </span>
      )}
    </NavLink>
  );
}

export function NavigationRail() {
  const { t } = useTranslation();
  const { user } = useSession();
  const items = getRailItems(user.role);
  const mainItems = items.filter(item => !item.isInFooter);
  const footerItems = items.filter(item => item.isInFooter);
  return (
    <nav className={classes.rail} aria-label={t('webConsole.rail.label')}>
      <Logo size={44} />
      <div className={classes.mainItems}>
        {mainItems.map(item => (
          <RailLink key={item.path} {...item} />
        ))}
      </div>
      {footerItems.map(item => (
        <RailLink key={item.path} {...item} />
      ))}
      <AccountMenu />
    </nav>
  );
}
