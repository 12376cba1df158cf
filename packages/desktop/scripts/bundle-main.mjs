// Bundles the main process and the preload script, so that the packaged app needs no node_modules.
import { build } from 'esbuild';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const { protocol, hostname } = URL.parse(apiUrl) ?? {};
const isLoopback = protocol === 'http:' && ['localhost', '127.0.0.1'].includes(hostname);
if (protocol !== 'https:' && !isLoopback) {
  console.error(`EXPO_PUBLIC_API_URL must be an https or a loopback URL, not "${apiUrl}".`);
  process.exit(1);
}

await build({
  entryPoints: { main: 'src/main/index.ts', preload: 'src/preload/index.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  external: ['electron'],
  define: { API_URL: JSON.stringify(apiUrl) },
  logLevel: 'info',
});
