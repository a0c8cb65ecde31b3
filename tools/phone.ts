import { networkInterfaces } from 'node:os';
import { readConfig } from '../server/src/platform/config';
import { serve } from '../server/src/serve';
import { runCommand } from './support/runCommand';
import { runExpo } from './support/runExpo';

const EVERY_NETWORK = '0.0.0.0';

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('This computer is on no network. Join the same Wi-Fi as the phone.');
  return found.address;
}

await runCommand(async () => {
  const config = readConfig({ ...process.env, HOST: process.env.HOST || EVERY_NETWORK });
  const host = config.HOST === EVERY_NETWORK ? networkAddress() : config.HOST;
  const url = `http://${host}:${config.PORT}`;
  await serve(config);
  console.log(
    `\nThe phone will use ${url}. If it is on another of this computer's networks, set HOST to that address.`,
  );
  console.log('Open the address or QR code below in Expo Go.\n');
  try {
    await runExpo(['start', ...process.argv.slice(2)], {
      EXPO_PUBLIC_SERVER_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    });
  } finally {
    // Expo takes over the terminal, so Ctrl+C reaches only it. The server stops on this signal.
    process.emit('SIGTERM');
  }
});
