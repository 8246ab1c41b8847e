import type { TFunction } from 'i18next';

/** The ConfirmDialog props of the question before edited fields are discarded. */
export function getDiscardTexts(t: TFunction) {
  return {
    title: t('common.discard.title'),
    description: t('common.discard.description'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
  };
}
