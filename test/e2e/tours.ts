import { BACKUP_PASSWORD } from './pages/SecurityPage';

async function launchWithSamples({ app, page }) {
  await app.expectText('No notes yet');
  await app.launchApp('?sample=40&linked=8&seed=12');
  await page.waitForFunction('simulator.calendar.events.length === 8');
}

/** Walks through every screen, sheet and state, and calls `inspect` with a name at each. */
export const TOURS = {
  async empty({ app, home }, inspect) {
    await inspect('home');
    await app.pressButtons('Create');
    await inspect('create');
    await app.pressButtons('Close', 'Search');
    await inspect('search');
    await app.pressButtons('Back');
    for (const name of ['Agenda', 'Archive', 'Trash', 'Edit labels']) {
      await home.openFromDrawer(name);
      await inspect(name);
    }
  },

  async home({ app, home, page }, inspect) {
    await launchWithSamples({ app, page });
    await inspect('grid');
    await app.pressButtons('Sort');
    await inspect('sort');
    await app.chooseOption('Colour');
    await app.pressAndHold(home.getTile('Today'), app.getText('1 selected'));
    await inspect('selection');
    await app.pressButtons('Delete', 'Menu');
    await inspect('drawer');
    await app.pressButtons('Agenda');
    await inspect('agenda');
    await home.openFromDrawer('Edit labels');
    await inspect('labels');
    await app.pressButtons('New label', 'Save');
    await inspect('name error');
  },

  async search({ app, home, page }, inspect) {
    await launchWithSamples({ app, page });
    await app.pressButtons('Search');
    await app.fillField('Search', 'ferry');
    await inspect('results');
    await app.toggleCheckboxes('Date range');
    await inspect('date range');
    await app.pressButtons('Done');
    await home.tiles.first().click();
    await app.pressButtons('More', 'Delete', 'Keep event', 'Clear search', 'Back', 'Menu');
    await app.getControl('button', 'Trash').press('Enter');
    await inspect('trash');
    await home.tiles.first().click();
    await inspect('trashed note');
  },

  async editor({ app, home, editor }, inspect) {
    await editor.startChecklist([
      'Oat milk',
      'Sourdough',
      'Tomatoes',
      'Coffee beans',
      'Lemons',
      '[x] Eggs',
      '[x] Olive oil',
      '[x] Rice',
    ]);
    await app.pressButtons('Back');
    await home.openTile('Oat milk');
    await editor.title.fill('Weekly shop');
    await editor.assignLabel('Home');
    await app.pressButtons('Colour');
    await app.chooseOption('Yellow');
    await inspect('checklist');

    for (const path of [
      ['Colour'],
      ['Labels'],
      ['Reminder'],
      ['Dictate'],
      ['More'],
      ['More', 'Export'],
      ['More', 'Earlier versions'],
    ]) {
      await app.pressButtons(...path);
      await inspect(path.at(-1));
      await app.pressSystemBack();
    }
    await app.pressButtons('Colour', 'Name your colours');
    await inspect('color names');
  },

  async calendar({ app, editor }, inspect) {
    await editor.startNote({
      title: 'Dentist',
      body: 'Bring the insurance card. https://example.com/map',
    });
    await app.pressButtons('Calendar', 'Tomorrow');
    await inspect('form');
    await app.pressButtons('Attach to an existing event');
    await inspect('attach');
    await app.pressButtons('Close', 'Add to calendar');
    await inspect('text note');
    await app.pressButtons('Calendar');
    await inspect('linked');
    await app.pressButtons('Unlink');
    await inspect('unlink');
    await app.pressButtons('Cancel');
    await app.setSimulatorState('calendar', { events: [] });
    await app.leaveAndReturn();
    await inspect('removed');
    await app.setSimulatorState('permissions', { calendar: 'denied' });
    await app.leaveAndReturn();
    await inspect('no access');
  },

  async failures({ app, editor }, inspect) {
    await app.pressButtons('Create', 'Scan QR');
    await inspect('scanner');
    await app.setSimulatorState('permissions', {
      calendar: 'denied',
      notifications: 'denied',
      microphone: 'denied',
      camera: 'denied',
    });
    await app.leaveAndReturn();
    await inspect('camera');
    await app.pressButtons('Back');
    await editor.startNote({ title: 'Plan' });
    for (const name of ['Calendar', 'Reminder', 'Dictate']) {
      await app.pressButtons(name);
      await inspect(name);
      await app.pressSystemBack();
    }
    await app.setSimulatorState('disk', { isFull: true });
    await editor.body.fill('Unsaved words');
    await inspect('save');
    await app.launchApp('?link=tickfold://note/unknown');
    await inspect('link');
    await app.setSimulatorState('secrets', { 'database-key': null });
    await app.launchApp();
    await inspect('recovery');
  },

  async security({ app, home, editor, security }, inspect) {
    await editor.writeNote({ title: 'Diary', body: 'Private' });
    await home.openFromDrawer('Settings');
    const backupPath = await security.saveBackup(() =>
      inspect('backup').then(() => app.pressButtons('Save backup')),
    );
    await app.pressButtons('Back', /^Diary/, 'Lock');
    await inspect('new PIN');
    await security.chooseNewPin();
    await app.pressButtons('Back', 'Menu', 'Settings');
    await app.getControl('switch', 'App lock').click();
    await inspect('settings');
    await app.chooseFile('Restore from a file', backupPath);
    await app.fillField('Backup password', BACKUP_PASSWORD);
    await app.pressButtons('Restore');
    await app.expectText('Keep both');
    await inspect('clash');
    await app.setSimulatorState('android', { setupWidgetId: '1' });
    await inspect('widget setup');
    await app.launchApp();
    await security.enterPin('000000');
    await inspect('lock screen');
    await app.pressButtons('Forgot PIN');
    await inspect('forgot PIN');
  },

  async cloud({ app, editor, account }, inspect) {
    await editor.startNote({ body: 'we meet at nine. bring the slides' });
    await app.pressButtons('AI assistant');
    await inspect('signed out');
    await account.submitCredentials('Sign in', 'not an address');
    await inspect('sign in');
    await app.pressButtons('Cancel', 'Close', 'Back', 'Menu', 'Settings');
    await account.connectSync();
    await app.getText('Floating notes').scrollIntoViewIfNeeded();
    await inspect('sync');
    await app.pressButtons('Back', /^we meet/, 'AI assistant');
    await inspect('assistant');
    await app.pressButtons('Fix grammar');
    await app.expectText('Discard');
    await inspect('suggestion');
  },
};
