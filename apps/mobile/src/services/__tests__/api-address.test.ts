function startRelease(address: string) {
  jest.replaceProperty(globalThis as any, '__DEV__', false);
  process.env.EXPO_PUBLIC_API_URL = address;
  let started: string | undefined;
  jest.isolateModules(() => (started = jest.requireActual('../api-address').API_ADDRESS));
  return started;
}

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_API_URL;
});

it.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release refuses to start on "%s"',
  (address) => {
    expect(() => startRelease(address)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

it('a release starts on an HTTPS address', () => {
  expect(startRelease('https://api.example.com/')).toBe('https://api.example.com');
});
