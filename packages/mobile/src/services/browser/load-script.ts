import { AppError } from '@regnal/core/errors';

const scriptLoads = new Map<string, Promise<void>>();

/** Loads the script at `url` once. After a failure, the next call tries again. */
export function loadScript(url: string): Promise<void> {
  const existingLoad = scriptLoads.get(url);
  if (existingLoad) return existingLoad;

  const load = new Promise<void>((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.addEventListener('load', () => resolve());
    script.addEventListener('error', () => {
      scriptLoads.delete(url);
      script.remove();
      reject(new AppError('network_unavailable', `Failed to load the script ${url}`));
    });
    document.head.append(script);
  });
  scriptLoads.set(url, load);
  return load;
}
