import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PortalHost, SearchField, Sheet, Text } from '@/components/ui';
import { InputScrollView } from '@/components/ui/InputScrollView';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { StorageProvider } from '@/contexts/StorageContext';
import { pressAndroidBack } from '@/test/support/fakes/backHandler';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <StorageProvider>
        <PreferencesProvider>
          <PortalHost>{children}</PortalHost>
        </PreferencesProvider>
      </StorageProvider>
    </SafeAreaInsetsContext>
  );
}

describe('a search field', () => {
  const buildField = (value) => (
    <SearchField label="Search" value={value} onChangeText={() => {}} />
  );

  test('keeps typed text while its value has not arrived yet', async () => {
    render(buildField(''), { wrapper: Providers });

    fireEvent.changeText(await screen.findByLabelText('Search'), 'Egypt');

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('Egypt');
  });

  test('shows a value that its parent sets', async () => {
    render(buildField('Egypt'), { wrapper: Providers });
    await screen.findByLabelText('Search');

    screen.rerender(buildField(''));

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });
});

test("Android's back button closes the upper sheet after the lower one renders again", async () => {
  const closeUpperSheet = jest.fn();
  const buildSheets = () => (
    <>
      <Sheet isOpen title="Lower" onClose={() => {}} />
      <Sheet isOpen title="Upper" onClose={closeUpperSheet} />
    </>
  );
  render(buildSheets(), { wrapper: Providers });
  await screen.findByText('Upper');
  screen.rerender(buildSheets());

  pressAndroidBack();

  expect(closeUpperSheet).toHaveBeenCalledTimes(1);
});

test('text with aria-live is a native live region', async () => {
  render(<Text aria-live="polite">Connecting</Text>, { wrapper: Providers });

  expect(await screen.findByText('Connecting')).toHaveProp('accessibilityLiveRegion', 'polite');
});

describe('when the keyboard opens', () => {
  const buildElement = (top, height) => ({
    getBoundingClientRect: () => ({ top, height, bottom: top + height }),
  });

  /** The viewport spans y 100 to 400, and its content is scrolled by 50. */
  function showKeyboard({ inputTop, isInputInside = true }) {
    const ref = createRef();
    render(<InputScrollView ref={ref} />);
    const { innerViewRef } = screen.UNSAFE_getByType(ScrollView).props;
    innerViewRef.current = { ...buildElement(50, 1000), contains: () => isInputInside };
    ref.current.getNativeScrollRef = () => buildElement(100, 300);
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce(buildElement(inputTop, 48));
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    return ref.current;
  }

  test('a covered input scrolls to 32 points above it', () => {
    expect(showKeyboard({ inputTop: 600 }).scrollTo).toHaveBeenCalledWith({ y: 330 });
  });

  test('a visible input does not move', () => {
    expect(showKeyboard({ inputTop: 200 }).scrollTo).not.toHaveBeenCalled();
  });

  test('an input outside the scroll view does not scroll it', () => {
    expect(showKeyboard({ inputTop: 600, isInputInside: false }).scrollTo).not.toHaveBeenCalled();
  });
});
