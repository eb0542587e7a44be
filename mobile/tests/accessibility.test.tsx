import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { nativeScreenReader } from '../adapters/native/nativeScreenReader';
import { Button } from '../components/ui/Button';
import { CheckRow } from '../components/ui/CheckRow';
import { Field } from '../components/ui/Field';
import { FilterDropdown } from '../components/ui/FilterDropdown';
import { ListRow } from '../components/ui/ListRow';
import { MoreOptions } from '../components/ui/MoreOptions';
import { Notice } from '../components/ui/Notice';
import { OverlayHost } from '../components/ui/Overlay';
import { OverlayTitle } from '../components/ui/OverlayTitle';
import { ScoreStepper } from '../components/ui/ScoreStepper';
import { Stepper } from '../components/ui/Stepper';
import { SwitchRow } from '../components/ui/SwitchRow';
import { createWrapper } from './support/createWrapper';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const wrapper = createWrapper({ adapters: { screenReader: nativeScreenReader } });

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

function waitForScreenReaderStatus() {
  return act(() => AccessibilityInfo.isScreenReaderEnabled.mock.results[0].value);
}

beforeEach(() => {
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
});

describe('announcements', () => {
  it("speaks a field's error once, after its label", () => {
    render(<Field label="Name" error="Fill this in." />, { wrapper });

    screen.rerender(<Field label="Name" error="Fill this in." />);

    expect(listAnnouncements()).toEqual(['Name: Fill this in.']);
  });

  it('speaks nothing on a covered screen', () => {
    useIsFocused.mockReturnValue(false);

    render(<Notice tone="warning" message="Match full" />, { wrapper });

    expect(listAnnouncements()).toEqual([]);
  });

  it.each([
    ['danger', ['Match full']],
    ['neutral', []],
  ])('for a %s notice are %j', (tone, expectedTexts) => {
    render(<Notice tone={tone} message="Match full" />, { wrapper });

    expect(listAnnouncements()).toEqual(expectedTexts);
  });
});

it("moves the focus to an overlay's title", async () => {
  render(<OverlayTitle title="Edit match" />, { wrapper });

  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalled());

  const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.role, eventType]).toEqual(['heading', 'focus']);
});

describe('a filter, with a screen reader', () => {
  async function openFilter() {
    const onChange = jest.fn();
    const options = [5, 10].map((value) => ({ value, label: `${value} km` }));
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    render(
      <OverlayHost>
        <FilterDropdown label="Distance" options={options} value={10} onChange={onChange} />
      </OverlayHost>,
      { wrapper },
    );
    await waitForScreenReaderStatus();
    fireEvent.press(screen.getByLabelText('Distance, 10 km'));
    return onChange;
  }

  it('lists its options in a sheet', async () => {
    const onChange = await openFilter();

    fireEvent.press(screen.getByRole('radio', { name: '5 km' }));

    expect(onChange).toHaveBeenCalledWith(5);
  });

  it('hides the screen under that sheet', async () => {
    await openFilter();

    expect(screen.queryByLabelText('Distance, 10 km')).toBeNull();
  });
});

describe.each([
  ['Stepper', Stepper],
  ['ScoreStepper', ScoreStepper],
])('%s', (_name, Component) => {
  async function renderStepper({ value, isScreenReaderEnabled }) {
    const onChange = jest.fn();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isScreenReaderEnabled);
    render(<Component label="Goals" value={value} minimum={0} maximum={9} onChange={onChange} />, {
      wrapper,
    });
    await waitForScreenReaderStatus();
    return onChange;
  }

  it.each([
    ['increment', 4, 5],
    ['decrement', 4, 3],
    ['increment', 9, 9],
    ['decrement', 0, 0],
  ])("answers a screen reader's %s of %i with %i", async (actionName, value, expectedValue) => {
    const onChange = await renderStepper({ value, isScreenReaderEnabled: true });

    const stepper = screen.getByRole('adjustable', { name: 'Goals', value: { text: String(value) } });
    fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it('keeps its buttons separate without a screen reader', async () => {
    await renderStepper({ value: 4, isScreenReaderEnabled: false });

    expect(screen.queryByRole('adjustable')).toBeNull();
  });
});

it.each([
  ['button', { busy: true }, () => <Button label="Name" isLoading />],
  ['button', { disabled: true }, () => <ListRow title="Name" isDisabled onPress={jest.fn()} />],
  ['button', { expanded: true }, () => <MoreOptions hasError />],
  ['checkbox', { checked: true }, () => <CheckRow title="Name" isChecked />],
  ['switch', { checked: true }, () => <SwitchRow label="Name" value />],
])('passes the state of a %s, %j, to the native view', (role, expectedState, createElement) => {
  render(createElement(), { wrapper });

  expect(screen.getByRole(role).props.accessibilityState).toMatchObject(expectedState);
});
