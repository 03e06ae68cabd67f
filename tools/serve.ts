import { WEB_BUILD } from './expo-cli';
import { serveWeb } from './web-server';

const DEFAULT_PORT = 8080;

void serveWeb(WEB_BUILD, Number(process.argv[2] ?? DEFAULT_PORT)).then(({ url }) =>
  console.log(`Serving ${WEB_BUILD} at ${url}`),
);
