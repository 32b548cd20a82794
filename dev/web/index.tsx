import './page.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { createBrowserDevice } from './browserDevice';
import { installBrowserShims } from './browserShims';
import { App, createRuntime } from '../../src/App';
import { runAction } from '../../src/store/toasts';
import { insertSampleNotes } from '../sample/sampleNotes';

installBrowserShims();

const { device, simulator } = createBrowserDevice();
const runtime = createRuntime(device);

// Browser tests drive the simulated phone through this global.
Object.assign(window, { simulator });

const query = new URLSearchParams(location.search);
const launchLink = query.get('link');
if (launchLink) simulator.links.sendIntent({ type: 'link', url: launchLink });
if (query.has('sample')) {
  runAction(async () =>
    insertSampleNotes(
      await runtime.getServices(),
      Number(query.get('sample')),
      Number(query.get('seed') ?? 1),
    ),
  );
}

function Preview(): ReactNode {
  return (
    <main className="phone">
      <App runtime={runtime} />
    </main>
  );
}

registerRootComponent(Preview);
