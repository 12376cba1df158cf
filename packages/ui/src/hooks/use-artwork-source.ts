import { createContext, useContext, useState } from 'react';
import { PixelRatio } from 'react-native';

/** Few distinct sizes keep the image cache effective while a window resizes. */
const IMAGE_SIZES = [160, 320, 640];
const MAX_IMAGE_SIZE = 1200;

/** Finds another image for `seed`. It resolves to null, and never rejects, if there is none. */
export type ArtworkFinder = (seed: string, pixelSize: number) => Promise<string | null>;

export const ArtworkFinderContext = createContext<ArtworkFinder | null>(null);

export interface ArtworkReference {
  /** A URL template with `{w}` and `{h}` placeholders. */
  url: string | null | undefined;
  /** The song's library ID. It also selects the drawn cover that replaces a missing image. */
  seed: string;
}

interface ArtworkSource {
  uri: string | null;
  handleError(): Promise<void>;
}

/** Tries `url`, then the `ArtworkFinder` once. `uri` is null when neither has an image. */
export function useArtworkSource({ url, seed }: ArtworkReference, size: number): ArtworkSource {
  const findArtwork = useContext(ArtworkFinderContext);
  const [fallback, setFallback] = useState<{ failedUrl: string; uri: string | null } | null>(null);

  const minPixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  const pixelSize = IMAGE_SIZES.find((candidate) => candidate >= minPixelSize) ?? MAX_IMAGE_SIZE;
  const hasUrlFailed = fallback !== null && fallback.failedUrl === url;

  async function handleError() {
    if (!url) return;
    const uri = findArtwork && !hasUrlFailed ? await findArtwork(seed, pixelSize) : null;
    setFallback({ failedUrl: url, uri });
  }

  const remoteUri = url ? url.replace(/\{[wh]\}/g, String(pixelSize)) : null;
  return { uri: hasUrlFailed ? fallback.uri : remoteUri, handleError };
}
