import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import type { SharingIssue } from './sharing-issues';
import { useIssueContent } from './use-issue-content';

export function IssueNotice({ issue }: { issue: SharingIssue }) {
  const { t } = useTranslation();
  const content = useIssueContent(issue, t('sharing.openSettingsShort'));
  return <Notice tone="warning" {...content} />;
}
