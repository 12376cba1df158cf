import path from 'node:path';

export const RENDERER_SCHEME = 'app';
export const RENDERER_URL = `${RENDERER_SCHEME}://companion/`;

/** Returns the file that `url` names, or null if it is not inside `rendererDirectory`. */
export function resolveRendererFile(rendererDirectory: string, url: string): string | null {
  if (!url.startsWith(RENDERER_URL)) return null;
  const pathname = decodeURIComponent(new URL(url).pathname);
  const filePath = path.join(rendererDirectory, pathname === '/' ? 'index.html' : pathname);
  return filePath.startsWith(rendererDirectory + path.sep) ? filePath : null;
}
