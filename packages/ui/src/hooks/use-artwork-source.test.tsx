import { act, renderHook } from '@testing-library/react-native';

import { ArtworkFinderContext, useArtworkSource } from './use-artwork-source';

function renderSource(findArtwork = null) {
  return renderHook(({ url }) => useArtworkSource({ url, seed: 'i.1' }, 48), {
    initialProps: { url: 'https://art.example/1/{w}x{h}.jpg' },
    wrapper: ({ children }) => (
      <ArtworkFinderContext value={findArtwork}>{children}</ArtworkFinderContext>
    ),
  });
}

test('the URL template is filled with a cached size', async () => {
  const { result } = await renderSource();

  expect(result.current.uri).toBe('https://art.example/1/160x160.jpg');
});

test('a failed URL falls back to the image on the device', async () => {
  const { result } = await renderSource(async (seed) => `file:///${seed}.jpg`);

  await act(() => result.current.handleError());

  expect(result.current.uri).toBe('file:///i.1.jpg');
});

test('a failed device image leaves no source', async () => {
  const { result } = await renderSource(async () => 'file:///broken.jpg');

  await act(() => result.current.handleError());
  await act(() => result.current.handleError());

  expect(result.current.uri).toBeNull();
});

test('a recycled row does not inherit the previous failure', async () => {
  const { result, rerender } = await renderSource();
  await act(() => result.current.handleError());

  await rerender({ url: 'https://art.example/2.jpg' });

  expect(result.current.uri).toBe('https://art.example/2.jpg');
});
