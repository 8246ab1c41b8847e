export const PHONE_SIZES = {
  small: { width: 360, height: 740 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

function isPhoneSizeName(
  name: string | null,
): name is keyof typeof PHONE_SIZES {
  return name !== null && name in PHONE_SIZES;
}

const query = new URLSearchParams(location.search);
const sizeName = query.get('size');

/** The query parameters of the framed page (index.html) and the frameless page (app.html). */
export const previewOptions = {
  /** Each device name has its own storage, so two tabs can be two phones. */
  device: query.get('device') ?? '1',
  size: isPhoneSizeName(sizeName) ? sizeName : 'medium',
  textScale: query.get('textScale') ?? '1',
};
