import type { ImportReport } from '@ekimae/contract/releases';

import { CONTROL_PORT, LOOPBACK_HOST, METRO_PORT, SMTP_PORT } from '../backend/emulatorSettings';
import { getLocalUrls } from '../backend/localUrls';
import { isSampleNetwork } from '../sample/publishNetwork';
import { TEST_MEMBER, TEST_OPERATOR } from '../testLogins';
import { type DevOptions, findLanAddress, parseDevOptions } from './devOptions';
import { startEmulators } from './emulators';
import { runExpo } from './expoCli';
import { startLocalBackend } from './localBackend';
import { DEV_PROJECT_DIRECTORY, EMULATOR_LOG_FILE } from './paths';
import { checkPortsAreFree } from './prerequisites';
import { runScript } from './runScript';

const ALL_INTERFACES = '0.0.0.0';

function printSummary(options: DevOptions, host: string, { release, warnings }: ImportReport) {
  const urls = getLocalUrls(host);
  const formatLogin = ({ email, password }: typeof TEST_MEMBER) => `${email} / ${password}`;
  const rows = {
    Network: `${release.name}: ${release.lineCount} lines, ${release.stationCount} stations`,
    'App in a browser': !options.backendOnly && `http://${LOOPBACK_HOST}:${METRO_PORT}`,
    'Rider API': urls.riderApiUrl,
    'Operator API': urls.operatorApiUrl,
    'Auth emulator': urls.authEmulatorUrl,
    'Control server': `${urls.controlUrl}/state`,
    'Test member': isSampleNetwork(options) && formatLogin(TEST_MEMBER),
    'Test operator': formatLogin(TEST_OPERATOR),
  };
  for (const warning of warnings) console.warn(`Warning: ${warning}`);
  for (const [label, value] of Object.entries(rows)) {
    if (value) console.log(`  ${label.padEnd(18)}${value}`);
  }
}

function runMetro(options: DevOptions, host: string): Promise<void> {
  const hostOption = options.lan ? '--lan' : '--localhost';
  return runExpo(
    DEV_PROJECT_DIRECTORY,
    ['start', '--dev-client', hostOption, '--port', `${METRO_PORT}`],
    {
      EXPO_PUBLIC_BACKEND_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // Headless, Expo CLI neither advertises itself on the network nor downloads its debugger.
      ...(!options.lan && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  );
}

runScript(async () => {
  const options = parseDevOptions();
  const host = options.lan ? findLanAddress() : LOOPBACK_HOST;
  const listenHost = options.lan ? ALL_INTERFACES : LOOPBACK_HOST;
  await checkPortsAreFree({
    'control server': CONTROL_PORT,
    'mail sink': SMTP_PORT,
    ...(!options.backendOnly && { Metro: METRO_PORT }),
  });

  const { failure } = await startEmulators({ hasFunctions: true, host: listenHost });
  console.log(`Publishing the network... The functions log to ${EMULATOR_LOG_FILE}`);
  printSummary(options, host, await startLocalBackend(options, listenHost));
  console.log('Backend ready');
  await Promise.race(options.backendOnly ? [failure] : [failure, runMetro(options, host)]);
});
