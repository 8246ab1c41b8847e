import { serializeTask } from '@crewlight/client-core/store/serialize-task';
import type { SharingDependencies } from './sharing-dependencies';

export type NoticeVariant = 'sharing' | 'blocked';

/** Keeps the persistent system notice equal to the last requested variant. */
export function createNoticeController(
  {
    services: { notifications, appState, crashReporter },
    t,
  }: SharingDependencies,
  onChange: () => void,
) {
  let requestedVariant: NoticeVariant | null = null;
  // A title identifies both the variant and the language of a notice.
  let shownTitle: string | null = null;
  let hasFailed = false;

  function getTitle(variant: NoticeVariant): string {
    return t(`sharing.systemNotice.${variant}.title`);
  }

  async function hideNotice(): Promise<void> {
    shownTitle = null;
    await notifications.hideSharingNotice();
  }

  async function showNotice(variant: NoticeVariant): Promise<void> {
    const title = getTitle(variant);
    try {
      await notifications.showSharingNotice({
        title,
        body: t(`sharing.systemNotice.${variant}.body`),
        stopLabel: t('sharing.stopShift'),
        channelName: t('sharing.systemNotice.channelName'),
      });
      shownTitle = title;
    } catch (error) {
      hasFailed = true;
      crashReporter.recordError(error);
      // After a failed update, the previous variant is no longer true.
      await hideNotice();
    }
  }

  const applyRequestedVariant = serializeTask(async () => {
    const requestedTitle = requestedVariant && getTitle(requestedVariant);
    if (requestedTitle === shownTitle) {
      return;
    }
    // Android starts a foreground service only while the app is visible.
    const canShow = shownTitle !== null || appState.isForeground();
    if (requestedVariant === null) {
      await hideNotice();
      onChange();
    } else if (canShow && !hasFailed) {
      await showNotice(requestedVariant);
      onChange();
    }
  });

  function requestVariant(variant: NoticeVariant | null): void {
    requestedVariant = variant;
    // The next shift, resume or return to the app tries again.
    if (variant === null || !appState.isForeground()) {
      hasFailed = false;
    }
    applyRequestedVariant().catch(crashReporter.recordError);
  }

  return {
    requestVariant,
    isShown: () => shownTitle !== null && requestedVariant !== null,
    hasFailed: () => hasFailed,
  };
}
