import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { nativeImagePicker } from '../adapters/native/nativeImagePicker';
import * as blockedUserList from '../components/safety/BlockedUserList';
import * as sheet from '../components/ui/Sheet';
import { createTeamThread } from './support/chat';
import { renderApp } from './support/renderApp';

const describeOn = (platform) => (Platform.OS === platform ? describe : describe.skip);

async function renderSignedIn(path, adapters = {}) {
  const { session, api } = await createTeamThread();
  await renderApp({ session, path, adapters });
  return api;
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

describeOn('android')('the back button', () => {
  it('closes the open sheet and keeps its screen', async () => {
    await renderSignedIn('/settings');
    fireEvent.press(await screen.findByText('Edit profile'));
    await pressLabel(/^Home city/);
    await screen.findByLabelText('Close');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByLabelText('Close')).toBeNull();
    expect(screen.getByText('Sports you play')).toBeOnTheScreen();
  });
});

describeOn('android')("Android's picker dialog", () => {
  async function openDialog(label) {
    await renderSignedIn('/matches/new');
    await pressLabel(label);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('sets the date and then the time', async () => {
    const dateDialog = await openDialog(/^Date, /);
    act(() => dateDialog.onValueChange({}, new Date(2099, 4, 17)));
    await pressLabel(/^Kick-off, /);
    const [timeDialog] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => timeDialog.onValueChange({}, new Date(2020, 0, 15, 19, 45)));

    expect([dateDialog.mode, timeDialog.mode]).toEqual(['date', 'time']);
    expect(screen.getByLabelText('Date, 17 May 2099')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kick-off, 19:45')).toBeOnTheScreen();
  });

  it('opens again with the same value after a cancellation', async () => {
    const { value, onDismiss } = await openDialog(/^Kick-off, /);
    act(() => onDismiss());
    DateTimePickerAndroid.open.mockClear();

    await pressLabel(/^Kick-off, /);

    expect(DateTimePickerAndroid.open.mock.calls).toEqual([[expect.objectContaining({ value })]]);
  });
});

describeOn('ios')("iOS's picker sheet", () => {
  async function selectTime(hours, minutes) {
    await renderSignedIn('/matches/new');
    await pressLabel(/^Kick-off, /);
    const picker = screen.UNSAFE_getByType('DateTimePicker');
    act(() => picker.props.onValueChange({}, new Date(2020, 0, 15, hours, minutes)));
  }

  it('sets the time on Done', async () => {
    await selectTime(19, 45);

    await pressLabel('Done');

    expect(await screen.findByLabelText('Kick-off, 19:45')).toBeOnTheScreen();
  });

  it('keeps the previous time when it is closed', async () => {
    await selectTime(6, 10);

    await pressLabel('Close');

    expect(await screen.findByLabelText(/^Kick-off, /)).not.toHaveTextContent(/06:10/);
  });
});

describe('a denied camera permission', () => {
  it('leads to the system settings', async () => {
    const systemSettings = { openSettings: jest.fn() };
    const imagePicker = { ...nativeImagePicker, requestPermission: async () => false };
    await renderSignedIn('/settings/profile', { systemSettings, imagePicker });
    fireEvent.press(await screen.findByText('Add a photo'));
    fireEvent.press(await screen.findByText('Take a photo'));

    await pressLabel('Open settings');

    expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a return from the background', () => {
  function changeAppState(state) {
    const changeCalls = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
    act(() => changeCalls.forEach(([, listener]) => listener(state)));
  }

  it('shows what changed meanwhile', async () => {
    AppState.addEventListener.mockClear();
    const api = await renderSignedIn('/settings/calendar');
    await screen.findByText('No access needed');
    changeAppState('background');
    await api.put('/me/calendar-feed');

    changeAppState('active');

    expect(await screen.findByText('Your private link')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const error = new Error('render failed');
  const crashReporter = { reportError: jest.fn() };
  let failingComponent;

  function failRendering(module, componentName) {
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => undefined);
    failingComponent = jest.spyOn(module, componentName).mockImplementation(() => {
      throw error;
    });
  }

  async function openFailingScreen() {
    failRendering(blockedUserList, 'BlockedUserList');
    await renderSignedIn('/settings', { crashReporter });
    fireEvent.press(await screen.findByText('Blocked users'));
    await screen.findByText('This screen stopped working');
  }

  afterEach(() => {
    failingComponent.mockRestore();
    crashReporter.reportError.mockClear();
  });

  it('is reported', async () => {
    await openFailingScreen();

    expect(crashReporter.reportError.mock.calls).toEqual([[error]]);
  });

  it.each([
    ['Back', 'Edit profile'],
    ['Go to Home', 'Olimpia Saffi'],
  ])('can be left with %s', async (label, expectedText) => {
    await openFailingScreen();

    await pressLabel(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('clears on Try again once its cause is gone', async () => {
    await openFailingScreen();
    failingComponent.mockRestore();

    await pressLabel('Try again');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });

  it.each(['Try again', 'Go to Home'])('in a sheet can be left with %s', async (label) => {
    failRendering(sheet, 'SheetBody');
    await renderSignedIn('/', { crashReporter });
    await pressLabel('Create');

    await pressLabel(label);

    expect(await screen.findByText('Olimpia Saffi')).toBeOnTheScreen();
  });
});
