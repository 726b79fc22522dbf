import {spawnSync} from 'node:child_process';
import {cpSync} from 'node:fs';

// The preview fetches the model runtime's WebAssembly files from dev/public.
cpSync('node_modules/@litertjs/core/wasm', 'dev/public/wasm', {
  recursive: true,
});

const expoArguments = ['start', 'dev', '--web', '--localhost'];
const {status} = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...expoArguments, ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);
process.exitCode = status ?? 1;
