import createConfig from './app.config';

function createConfigWith(variables) {
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_WEB_APP_URL: 'https://example.com',
    ...variables,
  });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

it('normalizes the case, spaces and trailing slash of an address', () => {
  const { extra } = createConfigWith({ EXPO_PUBLIC_API_URL: ' HTTPS://Example.com/api/ ' });

  expect(extra.apiUrl).toBe('https://example.com/api');
});

it('accepts plain HTTP on loopback', () => {
  const { extra } = createConfigWith({ EXPO_PUBLIC_API_URL: 'http://localhost:8000' });

  expect(extra.apiUrl).toBe('http://localhost:8000');
});

it('derives the product ID from the bundle ID', () => {
  const { extra } = createConfigWith({ APPLE_BUNDLE_ID: 'com.example.regnal' });

  expect(extra.productId).toBe('com.example.regnal.unlock');
});

it.each([
  ['EXPO_PUBLIC_API_URL', '', 'is not set'],
  ['EXPO_PUBLIC_API_URL', 'api.example.com', 'is not a URL'],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com', 'must start with https://'],
  ['EXPO_PUBLIC_API_URL', 'https://user:secret@api.example.com', 'must have no credentials'],
  ['EXPO_PUBLIC_WEB_APP_URL', 'https://example.com/app', 'must have no path'],
  ['BUILD_NUMBER', '1.2', 'must be a positive integer'],
])('refuses %s=%j with a message that names it', (name, value, problem) => {
  expect(() => createConfigWith({ [name]: value })).toThrow(`${name} ${problem}`);
});
