import { expect, test } from '../fixtures';

async function readEvents(app) {
  return (await app.getSimulatorState('calendar')).events;
}

test.describe('a note added to the calendar in three taps', () => {
  test.beforeEach(async ({ app, editor }) => {
    await editor.startNote({ title: 'Dentist' });
    await app.pressButtons('Calendar', 'Tomorrow', 'Add to calendar');
    await app.expectToast('Added to Personal');
  });

  test('has a date chip on its card and a row in Agenda', async ({ app, home, page }) => {
    await app.pressButtons('Back');
    await expect(home.getTile('Dentist')).toContainText('Tomorrow');

    await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
    await home.openFromDrawer('Agenda');
    await expect(app.getControl('button', 'Dentist All day')).toBeVisible();
  });

  test('follows a move in the calendar app on return', async ({ app }) => {
    const [event] = await readEvents(app);
    const times = {
      allDay: false,
      startDate: '2031-03-14T09:30:00.000Z',
      endDate: '2031-03-14T10:00:00.000Z',
    };
    await app.setSimulatorState('calendar', { events: [{ ...event, ...times }] });
    await app.leaveAndReturn();
    await app.expectText('14 Mar 2031, 10:30');
  });

  test('offers Add again once the event is deleted outside', async ({ app }) => {
    await app.setSimulatorState('calendar', { events: [] });
    await app.leaveAndReturn();
    await app.pressButtons('Tomorrow · Event was removed', 'Add again', 'Add to calendar');
    await expect.poll(() => readEvents(app)).toHaveLength(1);
  });

  test('shows "No access" once permission is taken away', async ({ app }) => {
    await app.setSimulatorState('permissions', { calendar: 'denied' });
    await app.leaveAndReturn();
    await app.expectText('Tomorrow · No access');
  });

  test('Change time moves the event', async ({ app }) => {
    await app.pressButtons('Calendar', 'Change time');
    await app.getControl('switch', 'All day').click();
    await app.fillField('Time', '15:45');
    await app.pressButtons('Save');
    await app.expectText('15:45 – 16:45');
    await expect.poll(() => readEvents(app)).toMatchObject([{ allDay: false }]);
  });

  test('Unlink can remove the event', async ({ app }) => {
    await app.pressButtons('Calendar', 'Unlink', 'Remove event');
    await app.expectText('Not in this phone’s calendar');
    expect(await readEvents(app)).toEqual([]);
  });

  test('deleting the note removes the event only once Undo has lapsed', async ({ app }) => {
    await app.pressButtons('More', 'Delete', 'Remove event');
    await app.expectToast('Note moved to Trash');
    expect(await readEvents(app)).toHaveLength(1);
    await expect.poll(() => readEvents(app)).toEqual([]);
  });
});

test('with permission refused, the sheet explains and the note still gets its date', async ({
  app,
  editor,
}) => {
  await app.setSimulatorState('permissions', { calendar: 'denied' });
  await editor.startNote({ title: 'Dentist' });
  await app.pressButtons('Calendar');
  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await app.pressButtons('Tomorrow', 'Save date', 'Back');
  await app.expectText('Tomorrow');
});

test('with only read-only calendars, none is offered and the sheet says why', async ({
  app,
  editor,
}) => {
  const { calendars } = await app.getSimulatorState('calendar');
  await app.setSimulatorState('calendar', {
    calendars: calendars.filter((calendar) => !calendar.allowsModifications),
  });
  await editor.startNote({ title: 'Dentist' });
  await app.pressButtons('Calendar');
  await app.expectText(/No calendar on this phone accepts new events/);
  await app.expectNoText('Holidays');
});

test.describe('with a meeting in the calendar', () => {
  test.beforeEach(({ app }) =>
    app.page.evaluate(() =>
      simulator.calendar.insertEvent({
        calendarId: 'team',
        title: 'Review',
        startDate: new Date(),
        endDate: new Date(),
      }),
    ),
  );

  test('a note can be attached to it', async ({ app, editor }) => {
    await editor.startNote({ title: 'Questions' });
    await app.pressButtons('Calendar', 'Attach to an existing event', /^Review/, /^Today, /);
    await app.expectText(/Tickfold never changes it/);
  });

  test('tapping it in Agenda starts a note for it', async ({ app, home, editor }) => {
    await home.openFromDrawer('Agenda');
    await app.pressButtons('Show my calendar’s events', /^Review/);
    await expect(editor.title).toHaveValue('Review');
  });
});

test('Agenda starts a note on a day, without permission', async ({ app, home, editor }) => {
  await home.openFromDrawer('Agenda');
  await app.pressButtons('New note: Today');
  await editor.body.fill('Bins out');
  await app.pressButtons('Back');
  await expect(app.getControl('button', 'Bins out All day')).toBeVisible();
});
