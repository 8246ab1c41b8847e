import { useState } from 'react';
import {
  api,
  useUpdateCompanySettingsMutation,
  type RetentionPreview,
} from '../api/generated-api';

interface RetentionProposal extends RetentionPreview {
  retentionDays: number;
}

/** A limit is saved only after the admin has seen how much it deletes. The functions reject on a failed request. */
export function useRetentionChange() {
  const [previewRetention] = api.useLazyPreviewRetentionQuery();
  const [updateSettings] = useUpdateCompanySettingsMutation();
  const [proposal, setProposal] = useState<RetentionProposal | null>(null);

  /** Null deletes nothing, so it is saved at once. A limit becomes the `proposal`. */
  async function selectRetention(retentionDays: number | null): Promise<void> {
    if (retentionDays === null) {
      await updateSettings({ retentionDays }).unwrap();
    } else {
      setProposal({
        retentionDays,
        ...(await previewRetention(retentionDays).unwrap()),
      });
    }
  }

  async function confirmProposal(): Promise<void> {
    if (proposal) {
      await updateSettings({ retentionDays: proposal.retentionDays }).unwrap();
    }
  }

  return {
    proposal,
    selectRetention,
    confirmProposal,
    clearProposal: () => setProposal(null),
  };
}
