import classes from './TrackSymbols.module.css';

export function StopNumber({ stopNumber }: { stopNumber: number }) {
  return <span className={classes.stopNumber}>{stopNumber}</span>;
}

export function EndpointRing({ type }: { type: 'start' | 'end' }) {
  return <span className={classes.endpointRing} data-type={type} />;
}
