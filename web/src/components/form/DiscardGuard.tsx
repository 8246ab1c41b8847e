import { useTranslation } from 'react-i18next';
import type { BlockerFunction } from 'react-router';
import { LeaveGuard } from '../LeaveGuard';
import { getDiscardTexts } from './discard-texts';

export function DiscardGuard({ isLeaving }: { isLeaving: BlockerFunction }) {
  const { t } = useTranslation();
  return <LeaveGuard {...getDiscardTexts(t)} isLeaving={isLeaving} />;
}
