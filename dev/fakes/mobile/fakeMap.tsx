import { addPlanarOffset, computePlanarOffset, type Coordinates } from '@cinque/core';
import type { MapAdapter, MapProps } from '@cinque/mobile/adapters/map';
import { PinMarker, UserPositionMarker } from '@cinque/mobile/components/places/MapMarkers';
import { Touchable } from '@cinque/mobile/components/ui/Touchable';
import { useTheme } from '@cinque/mobile/hooks/useTheme';
import { arrangePins, MARKER_Z_INDEXES } from '@cinque/mobile/utils/mapPins';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const MARKER_BOX_SIZE = 140;

// A fictional street plan on a canvas of 400 by 400.
const PARKS = 'M232 296l58-14 30 52-40 66h-74zM42 96l52-12 14 44-58 16zM318 92l54 8-8 46-52-12z';
const RIVER = 'M74 0C58 60 22 120 34 190S20 330 44 400';
const MAIN_ROADS = 'M0 150L400 258M172 126l72 12 30 60-34 56-84-6-30-70z';
const SIDE_ROADS =
  'M0 286L400 124M196 0L166 400M34 0L78 400M334 0L300 400M0 82L400 104M0 330L400 312M110 0l16 178M274 198l126 170M240 254l14 146M244 138L282 0';

/** Draws the pins, circle and position to scale, over streets that are the same everywhere. It does not pan or zoom. */
function MapView(props: MapProps): ReactNode {
  const { width, height, center, kmPerPoint, circle, userPosition, onPressMap, onPressPin } = props;
  const { colors } = useTheme();

  function projectToScreen(coordinates: Coordinates): { x: number; y: number } {
    const { eastKm, northKm } = computePlanarOffset(center, coordinates);
    return { x: width / 2 + eastKm / kmPerPoint, y: height / 2 - northKm / kmPerPoint };
  }

  function reportPress({ nativeEvent }: GestureResponderEvent): void {
    const eastKm = (nativeEvent.locationX - width / 2) * kmPerPoint;
    const northKm = (height / 2 - nativeEvent.locationY) * kmPerPoint;
    onPressMap?.(addPlanarOffset(center, { eastKm, northKm }));
  }

  return (
    <View style={{ width, height }}>
      <StreetPlan width={width} height={height} />
      {circle && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Circle
            cx={projectToScreen(circle.center).x}
            cy={projectToScreen(circle.center).y}
            r={circle.radiusKm / kmPerPoint}
            fill={colors.accent}
            fillOpacity={0.07}
            stroke={colors['accent-text']}
            strokeOpacity={0.4}
          />
        </Svg>
      )}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => onPressMap !== undefined}
        onResponderRelease={reportPress}
      />
      {userPosition && (
        <MarkerBox
          {...projectToScreen(userPosition)}
          zIndex={MARKER_Z_INDEXES.userPosition}
          isPressable={false}
        >
          <UserPositionMarker />
        </MarkerBox>
      )}
      {arrangePins(props.pins, kmPerPoint).map((pin) => (
        <MarkerBox
          key={pin.id}
          {...projectToScreen(pin.coordinates)}
          zIndex={pin.zIndex}
          isPressable={onPressPin !== undefined}
        >
          {onPressPin ? (
            <Touchable aria-label={pin.label} onPress={() => onPressPin(pin.id)}>
              <PinMarker pin={pin} />
            </Touchable>
          ) : (
            <PinMarker pin={pin} />
          )}
        </MarkerBox>
      ))}
    </View>
  );
}

function StreetPlan({ width, height }: { width: number; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Path d={PARKS} fill={colors['map-park']} />
      <G fill="none" strokeLinejoin="round">
        <Path d={RIVER} stroke={colors['map-water']} strokeWidth={9} />
        <Path d={SIDE_ROADS} stroke={colors['map-road']} strokeWidth={2.5} />
        <Path d={MAIN_ROADS} stroke={colors['map-road']} strokeWidth={6} />
      </G>
    </Svg>
  );
}

interface MarkerBoxProps {
  x: number;
  y: number;
  zIndex: number;
  isPressable: boolean;
  children: ReactNode;
}

/** Centres `children` on the point `x`, `y`. */
function MarkerBox({ x, y, zIndex, isPressable, children }: MarkerBoxProps): ReactNode {
  const position = { left: x - MARKER_BOX_SIZE / 2, top: y - MARKER_BOX_SIZE / 2, zIndex };
  return (
    <View style={[styles.markerBox, isPressable ? styles.pressable : styles.inert, position]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressable: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});

export const fakeMap: MapAdapter = { MapView };
