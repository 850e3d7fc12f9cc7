import concurrently from 'concurrently';

import {getPreviewPath} from '../dev/preview/address';

const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const serverPort = process.env.HTTP_ADDR?.split(':').at(-1);

console.log(`
Preview  http://localhost:${metroPort}${getPreviewPath(serverPort)}
Gallery  http://localhost:${metroPort}/gallery
Set RCT_METRO_PORT or HTTP_ADDR to use other ports.
`);

// Each process reports its own start-up error, such as a port in use.
const {result} = concurrently(
  [
    {name: 'server', command: 'go -C server run ./dev'},
    {
      name: 'metro',
      command:
        'react-native start --config dev/metro.config.js --no-interactive',
    },
  ],
  {killOthersOn: ['success', 'failure'], prefixColors: 'auto'},
);

result.catch(() => {
  process.exitCode = 1;
});
