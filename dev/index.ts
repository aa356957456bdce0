import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { deviceServices } from '../src/services/deviceServices';
import { emulatePhone, previewServices } from './browserPreview';
import { addCommitLog, addFault } from './repositoryWrappers';
import { addSampleDatabase } from './samples/sampleDatabase';
import { BareKeyScreen } from './screens/BareKeyScreen';
import { LogoScreen } from './screens/LogoScreen';

// docs/development.md lists the options. The browser reads them from the URL, and a phone from
// EXPO_PUBLIC_OPTIONS.
const isBrowser = Platform.OS === 'web';
const options = new URLSearchParams(
  isBrowser ? window.location.search : (process.env.EXPO_PUBLIC_OPTIONS ?? ''),
);

let services = isBrowser ? previewServices : deviceServices;
if (isBrowser) emulatePhone(Number(options.get('fontScale') ?? 1));

const sampleName = options.get('sample');
if (sampleName)
  services = addSampleDatabase(services, sampleName, Number(options.get('pastGames') ?? 0));

const faultName = options.get('fault');
if (faultName) services = addFault(services, faultName);

if (options.has('logCommits')) services = addCommitLog(services);

const ROOT_COMPONENTS = new Map([
  ['bare', BareKeyScreen],
  ['logo', LogoScreen],
]);
const RootComponent = ROOT_COMPONENTS.get(options.get('screen') ?? '') ?? App;

registerRootComponent(() => createElement(RootComponent, { services }));
