import {BUNDLE_PATH, startDevServer} from './createDevServer.js';

const {url, stop} = await startDevServer(Number(process.env.PORT ?? 8080));

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    stop();
    process.exit();
  });
}

console.log('Building the preview. The first build takes a minute or two.');
const bundleResponse = await fetch(url + BUNDLE_PATH);
if (!bundleResponse.ok) {
  console.error(await bundleResponse.text());
}
console.log(`Beamlet is running at ${url}`);
