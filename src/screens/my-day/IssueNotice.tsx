import { Notice } from '../../components/feedback/Notice';
import type { SharingIssue } from './sharing-issues';
import { useIssueContent } from './use-issue-content';

export function IssueNotice({ issue }: { issue: SharingIssue }) {
  return <Notice tone="warning" {...useIssueContent(issue)} />;
}
