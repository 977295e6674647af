import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';

import { LocalWebView } from '@/src/webview/LocalWebView';

const PAGE_URI = 'file:///var/cache/page.html';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(props = {}) {
  const handlers = { onMessage: jest.fn(), onProcessGone: jest.fn(), onLoadError: jest.fn() };
  render(<LocalWebView assetModule={1} testID="page" {...handlers} {...props} />);
  return handlers;
}

beforeEach(() => {
  const asset = Object.assign(Asset.fromURI('page.html'), { localUri: PAGE_URI });
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue([asset]);
});

it('loads the local copy of the asset', async () => {
  renderWebView();

  expect((await screen.findByTestId('page')).props).toMatchObject({
    source: { uri: PAGE_URI },
    allowFileAccess: true,
    allowingReadAccessToURL: PAGE_URI,
  });
});

it('does not manage the status bar style', async () => {
  renderWebView();

  expect(await screen.findByTestId('page')).toHaveProp('autoManageStatusBarEnabled', false);
});

it.each([true, false])('forwards nestedScrollEnabled=%s', async (nestedScrollEnabled) => {
  renderWebView({ nestedScrollEnabled });

  expect(await screen.findByTestId('page')).toHaveProp('nestedScrollEnabled', nestedScrollEnabled);
});

it.each([
  [PAGE_URI, true],
  ['file:///private/var/cache/page.html', true],
  ['file:///var/cache/other.html', false],
  ['https://example.invalid/', false],
])('for a navigation to %s returns %s', async (url, isAllowed) => {
  renderWebView();

  const { props } = await screen.findByTestId('page');

  expect(props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it("forwards the page's messages", async () => {
  const { onMessage } = renderWebView();

  fireEvent(await screen.findByTestId('page'), 'message', { nativeEvent: { data: 'hello' } });

  expect(onMessage).toHaveBeenCalledWith('hello');
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])('reports %s', async (eventName) => {
  const { onProcessGone } = renderWebView();

  fireEvent(await screen.findByTestId('page'), eventName);

  expect(onProcessGone).toHaveBeenCalledTimes(1);
});

it('reports a page that fails to load', async () => {
  const { onLoadError } = renderWebView();

  fireEvent(await screen.findByTestId('page'), 'error', {
    nativeEvent: { description: 'denied' },
    preventDefault: jest.fn(),
  });

  expect(onLoadError).toHaveBeenCalledWith(new Error(`Cannot load ${PAGE_URI}: denied`));
});

it('reports an asset that cannot be copied', async () => {
  jest.spyOn(Asset, 'loadAsync').mockRejectedValue(new Error('disk full'));

  const { onLoadError } = renderWebView();

  await waitFor(() => expect(onLoadError).toHaveBeenCalledWith(new Error('disk full')));
});
