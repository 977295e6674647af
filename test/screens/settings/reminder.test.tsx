import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { usePermissionStore } from '@/components/features/settings/reminder/permissionStore';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { pressButton, pressByRole } from '@/test/support/interactions';
import {
  createTestServices,
  emitAppState,
  flushUpdates,
  renderApp,
} from '@/test/support/renderApp';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

const route = { name: 'Settings' } as const;
const PERMISSION_MESSAGE = 'Allow notifications in system settings';

function getSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

function toggleReminder() {
  return pressByRole('switch', 'Daily reminder');
}

async function renderWithReminder() {
  const services = await renderApp({ route });
  await toggleReminder();
  return services;
}

beforeEach(() => usePermissionStore.setState({ isDenied: false }));

describe('reminder', () => {
  it('asks for no permission at start', async () => {
    const services = createTestServices();
    const requestPermission = jest.spyOn(services.reminderScheduler, 'requestPermission');

    await renderApp({ services });

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('is scheduled at 19:00 when turned on', async () => {
    const { reminderScheduler } = await renderWithReminder();

    expect(getSwitch()).toBeChecked();
    expect(reminderScheduler.scheduledReminder).toEqual({
      time: '19:00',
      body: 'Keep your streak going',
    });
  });

  it('is cancelled when turned off', async () => {
    const { reminderScheduler } = await renderWithReminder();

    await toggleReminder();

    expect(reminderScheduler.scheduledReminder).toBeNull();
  });

  it.each([
    { cause: 'permission is denied', overrides: { isPermissionGranted: false } },
    { cause: 'scheduling throws', overrides: { scheduleDaily: () => Promise.reject(new Error()) } },
  ])('turns back off with a toast when $cause', async ({ overrides }) => {
    const { reminderScheduler } = await renderApp({ route });
    Object.assign(reminderScheduler, overrides);

    await toggleReminder();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(PERMISSION_MESSAGE);
  });

  it('is not scheduled when the setting cannot be stored', async () => {
    const { databaseDriver, reminderScheduler } = await renderApp({ route });
    databaseDriver.shouldFail = isWriteStatement;

    await toggleReminder();

    expect(getSwitch()).not.toBeChecked();
    expect(reminderScheduler.scheduledReminder).toBeNull();
  });

  it('turns off when permission was revoked in the background', async () => {
    const { reminderScheduler } = await renderWithReminder();
    reminderScheduler.isPermissionGranted = false;

    await emitAppState('active');

    expect(getSwitch()).not.toBeChecked();
    expect(reminderScheduler.scheduledReminder).toBeNull();
  });

  it('offers the system settings after permission was revoked', async () => {
    const { reminderScheduler } = await renderWithReminder();
    reminderScheduler.isPermissionGranted = false;

    await emitAppState('active');

    expect(screen.getByRole('button', { name: /^Open system settings/ })).toBeVisible();
  });

  it('clears the toast and the settings link once permission is granted', async () => {
    await renderApp({ scenario: 'notificationsDenied', route });
    await toggleReminder();
    await pressButton(/^Open system settings/);

    await toggleReminder();

    expect(screen.queryAllByText(/system settings/)).toHaveLength(0);
  });

  it('is scheduled again on return to the foreground', async () => {
    const { reminderScheduler } = await renderWithReminder();
    reminderScheduler.scheduledReminder = null;

    await emitAppState('active');

    expect(reminderScheduler.scheduledReminder?.time).toBe('19:00');
  });

  it('offers Alarms & reminders where exact alarms are denied by default', async () => {
    await renderApp({ scenario: 'reminderOnAndroid14', route });

    expect(screen.getByRole('button', { name: /^Alarms & reminders/ })).toBeVisible();
  });
});

describe('tap on the reminder', () => {
  it('opens Daily from another screen', async () => {
    const { reminderScheduler } = await renderApp({ route });

    await act(async () => reminderScheduler.emitTap());
    await flushUpdates();

    expect(screen.getByRole('tab', { name: 'Daily' })).toBeSelected();
  });

  it.each([
    ['another tab', PLAYGROUND_TAB_ROUTE, 'Examples'],
    ['a test', { name: 'TestAttempt', params: { testId: 'first-steps' } }, /show all questions/],
  ] as const)('opens Daily without the sheet of %s', async (_name, sheetRoute, buttonName) => {
    const { reminderScheduler } = await renderApp({ route: sheetRoute });
    await pressButton(buttonName);

    await act(async () => reminderScheduler.emitTap());
    await flushUpdates();

    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
    expect(screen.getByRole('tab', { name: 'Daily' })).toBeSelected();
  });

  it('opens Daily from a cold start', async () => {
    const services = createTestServices();
    services.reminderScheduler.emitTap();

    await renderApp({ services });

    expect(screen.getByRole('tab', { name: 'Daily' })).toBeSelected();
  });
});
