import { addPlanarOffset } from '@cinque/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { animateToRegion } from 'react-native-maps';

import { nativeMap } from '../../adapters/native/nativeMap';

const center = { latitude: 44.5, longitude: 11.3 };
const adjacentPins = ['Fri', 'Sat'].map((text, index) => ({
  id: text,
  label: `Pitch, ${text}`,
  coordinates: addPlanarOffset(center, { eastKm: index, northKm: 0 }),
  tag: { icon: 'football', text },
}));

function buildMap(props) {
  return <nativeMap.MapView width={400} height={200} center={center} kmPerPoint={0.1} pins={[]} {...props} />;
}

it("frames the requested area on Google's map", () => {
  render(buildMap());

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    initialRegion: { ...center, latitudeDelta: expect.closeTo(0.18), longitudeDelta: expect.closeTo(0.5) },
  });
});

it('moves the camera when the centre changes', () => {
  render(buildMap());
  fireEvent(screen.getByTestId('map'), 'mapReady');

  screen.rerender(buildMap({ center: { latitude: 41.9, longitude: 12.5 } }));

  expect(animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 41.9 }),
    expect.any(Number),
  );
});

it('leaves the camera alone when only the pins change', () => {
  render(buildMap());
  fireEvent(screen.getByTestId('map'), 'mapReady');
  animateToRegion.mockClear();

  screen.rerender(buildMap({ center: { ...center }, pins: adjacentPins }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

it('expands an overlapping pin once the user zooms in', () => {
  render(buildMap({ pins: adjacentPins }));
  expect(screen.queryByText('Sat')).toBeNull();

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitudeDelta: 0.01 });

  expect(screen.getByText('Sat')).toBeOnTheScreen();
});

it('reports the pressed pin', () => {
  const onPressPin = jest.fn();
  render(buildMap({ pins: adjacentPins, onPressPin }));

  fireEvent.press(screen.getByLabelText('Pitch, Sat'));

  expect(onPressPin).toHaveBeenCalledWith('Sat');
});

it.each(['press', 'poiClick'])('reports the coordinates of a %s event', (eventName) => {
  const onPressMap = jest.fn();
  render(buildMap({ onPressMap }));

  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent: { coordinate: center } });

  expect(onPressMap).toHaveBeenCalledWith(center);
});
