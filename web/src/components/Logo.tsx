import markUrl from '../assets/mark.svg';

export function Logo({ size }: { size: number }) {
  return <img src={markUrl} width={size} height={size} alt="" />;
}
