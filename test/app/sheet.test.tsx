import { createI18n } from '@crewlight/client-core/locales/i18n';
import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, Text } from 'react-native';
import { Sheet } from '../../src/components/overlays/Sheet';
import { SheetLayer } from '../../src/components/overlays/SheetLayer';

const i18n = createI18n('en');

function ScreenWithSheet({ isOpen, onClose = jest.fn() }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SheetLayer>
        <Text>Screen content</Text>
        <Sheet isOpen={isOpen} title="Theme" onClose={onClose} />
      </SheetLayer>
    </I18nextProvider>
  );
}

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('hides the screen from TalkBack while a sheet is open', async () => {
    await renderAsync(<ScreenWithSheet isOpen />);

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  it('exposes the screen again when the sheet closes', async () => {
    await renderAsync(<ScreenWithSheet isOpen />);

    await screen.rerenderAsync(<ScreenWithSheet isOpen={false} />);

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });
});

it('ignores the end of the closing animation of an unmounted sheet', async () => {
  const onClose = jest.fn();
  await renderAsync(<ScreenWithSheet isOpen onClose={onClose} />);
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal).props;
  await screen.unmountAsync();

  onDismiss();

  expect(onClose).not.toHaveBeenCalled();
});
