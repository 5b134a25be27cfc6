import * as Linking from 'expo-linking';

import { addUrlListener } from '../addUrlListener';

let mockLastUrl: string | null = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove() {} })),
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
}));

function collectUrls() {
  const urls: string[] = [];
  addUrlListener((url) => urls.push(url));
  return urls;
}

function openUrl(url: string) {
  mockLastUrl = url;
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
}

it('delivers the URL that launched the app', () => {
  mockLastUrl = 'lumova://workout';

  expect(collectUrls()).toEqual(['lumova://workout']);
});

it('delivers a URL that arrives later', () => {
  const urls = collectUrls();

  openUrl('lumova://spend');

  expect(urls).toEqual(['lumova://spend']);
});

it('does not deliver a URL again after a JavaScript reload', () => {
  collectUrls();
  openUrl('lumova://spend');

  expect(collectUrls()).toEqual([]);
});
