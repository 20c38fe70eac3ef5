import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking, NativeModules} from 'react-native';

import {AndroidDayDialog} from '@services/views/day-dialog.adapter';
import {WebPage} from '@services/views/web-page.adapter';

const {RNCDatePicker, RNCWebViewModule} = NativeModules;

beforeEach(() => jest.clearAllMocks());
afterEach(() => screen.unmount());

describe('the day picker', () => {
  const props = {day: '2027-01-08', onPick: jest.fn(), onCancel: jest.fn()};

  it('reports the day that the dialog displayed', async () => {
    RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: new Date(2027, 0, 5, 0, 30).getTime(),
    });
    render(<AndroidDayDialog {...props} />);
    await waitFor(() =>
      expect(props.onPick).toHaveBeenCalledWith('2027-01-05'),
    );
  });

  it('reports a dismissal', async () => {
    RNCDatePicker.open.mockResolvedValue({action: 'dismissedAction'});
    render(<AndroidDayDialog {...props} />);
    await waitFor(() => expect(props.onCancel).toHaveBeenCalledTimes(1));
  });
});

describe('the web page', () => {
  const onError = jest.fn();
  const onAppMissing = jest.fn();

  function followLink(url) {
    render(
      <WebPage
        url="https://example.com"
        onError={onError}
        onAppMissing={onAppMissing}
      />,
    );
    fireEvent(
      screen.UNSAFE_getByType('RNCWebView'),
      'shouldStartLoadWithRequest',
      {nativeEvent: {url, lockIdentifier: 1}},
    );
  }

  it('loads an https link itself', () => {
    followLink('https://example.com/chat');
    expect(
      RNCWebViewModule.shouldStartLoadWithLockIdentifier,
    ).toHaveBeenCalledWith(true, 1);
  });

  it('keeps the chat when Android fails to load a upi link itself', () => {
    followLink('upi://pay');
    fireEvent(screen.UNSAFE_getByType('RNCWebView'), 'loadingError', {
      nativeEvent: {url: 'upi://pay'},
      persist() {},
      preventDefault() {},
      isDefaultPrevented: () => true,
    });
    expect(onError).not.toHaveBeenCalled();
  });

  it('passes a WhatsApp link to its app', () => {
    Linking.openURL.mockResolvedValue(true);
    followLink('whatsapp://send');
    expect(Linking.openURL).toHaveBeenCalledWith('whatsapp://send');
  });

  it.each([
    'upi://pay?pa=sample@upi',
    'intent://scan#Intent;end',
    'sms:121',
    'http://example.com',
  ])('ignores %s', url => {
    followLink(url);
    expect(Linking.openURL).not.toHaveBeenCalledWith(url);
    expect(
      RNCWebViewModule.shouldStartLoadWithLockIdentifier,
    ).toHaveBeenLastCalledWith(false, 1);
  });

  it('reports a link that no app opens, without failing the page', async () => {
    Linking.openURL.mockRejectedValue(new Error('No Activity found'));
    followLink('whatsapp://send');
    await waitFor(() => expect(onAppMissing).toHaveBeenCalledTimes(1));
    expect(onError).not.toHaveBeenCalled();
  });
});
