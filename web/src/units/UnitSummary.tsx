import type { Unit } from '@crewlight/client-core/api/generated-api';
import type { ReactNode } from 'react';
import { TwoLineText } from '../components/TwoLineText';
import { UnitAvatar } from './UnitAvatar';
import { UnitStatusLine } from './UnitStatusLine';
import classes from './UnitSummary.module.css';

interface UnitSummaryProps {
  unit: Unit;
  /** Defaults to the unit's status line. */
  subtitle?: ReactNode;
}

export function UnitSummary({
  unit,
  subtitle = <UnitStatusLine unit={unit} />,
}: UnitSummaryProps) {
  return (
    <span className={classes.summary}>
      <UnitAvatar unit={unit} />
      <TwoLineText title={unit.name} subtitle={subtitle} />
    </span>
  );
}
