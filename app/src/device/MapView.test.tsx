import { fireEvent, render, screen } from '@testing-library/react-native';

import { MapView } from './MapView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const webView = () => screen.UNSAFE_getByType('WebView');

function showMap(onMessage = jest.fn()) {
  render(<MapView ref={null} label="Map" onMessage={onMessage} />);
  return webView().props;
}

test('the page’s messages reach the app', () => {
  const onMessage = jest.fn();

  showMap(onMessage).onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith({ type: 'ready' });
});

test('the page can load nothing, and go nowhere', () => {
  const { source, onShouldStartLoadWithRequest: mayLoad } = showMap();

  expect(source.html).toContain(`content="default-src 'none'; img-src data:;`);
  expect(mayLoad({ url: 'about:blank' })).toBe(true);
  expect(mayLoad({ url: 'https://example.com/' })).toBe(false);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'a new web view takes over after %s',
  (event) => {
    showMap();
    const first = webView();

    fireEvent(first, event);

    expect(webView() === first).toBe(false);
  },
);
