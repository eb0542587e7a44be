import { addPlanarOffset, type Coordinates, KM_PER_LATITUDE_DEGREE } from '@cinque/core';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import GoogleMapView, {
  Circle,
  type MapMarkerProps,
  type MapStyleElement,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { PinMarker, UserPositionMarker } from '../../components/places/MapMarkers';
import type { ThemeColors } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { arrangePins, MARKER_Z_INDEXES } from '../../utils/mapPins';
import type { MapAdapter, MapProps } from '../map';

const CAMERA_ANIMATION_MS = 300;
const MARKER_TRACKING_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function MapView(props: MapProps): ReactNode {
  const { width, height, center, kmPerPoint, circle, userPosition, isStatic = false, onPressMap } = props;
  const { latitude, longitude } = center;
  const { colorScheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<GoogleMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [currentKmPerPoint, setCurrentKmPerPoint] = useState(kmPerPoint);
  const region = useMemo(
    () => computeRegion({ latitude, longitude }, width * kmPerPoint, height * kmPerPoint),
    [latitude, longitude, width, height, kmPerPoint],
  );

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
    }
  }, [isReady, isMotionReduced, region]);

  return (
    <GoogleMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={{ width, height }}
      customMapStyle={buildMapStyle(colors)}
      initialRegion={region}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={({ latitudeDelta }) =>
        setCurrentKmPerPoint((latitudeDelta * KM_PER_LATITUDE_DEGREE) / height)
      }
      onPress={({ nativeEvent }) => onPressMap?.(nativeEvent.coordinate)}
      // A press on the label of a sports ground arrives here and not in `onPress`.
      onPoiClick={({ nativeEvent }) => onPressMap?.(nativeEvent.coordinate)}
    >
      {circle && (
        <Circle
          center={circle.center}
          radius={circle.radiusKm * 1000}
          strokeColor={`${colors['accent-text']}66`}
          fillColor={`${colors.accent}12`}
        />
      )}
      {userPosition && (
        <BitmapMarker key={colorScheme} coordinate={userPosition} zIndex={MARKER_Z_INDEXES.userPosition}>
          <UserPositionMarker />
        </BitmapMarker>
      )}
      {arrangePins(props.pins, currentKmPerPoint).map((pin) => (
        <BitmapMarker
          key={JSON.stringify([pin.id, pin.tag, pin.isSelected, pin.isCollapsed, colorScheme])}
          accessibilityLabel={pin.label}
          coordinate={pin.coordinates}
          zIndex={pin.zIndex}
          onPress={() => props.onPressPin?.(pin.id)}
        >
          <PinMarker pin={pin} />
        </BitmapMarker>
      ))}
    </GoogleMapView>
  );
}

/**
 * Google's map rasterizes a marker's children on every frame while `tracksViewChanges` is set. This marker
 * stops once they have rendered, so its `key` must change with its appearance.
 */
function BitmapMarker(props: MapMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} />;
}

function computeRegion(center: Coordinates, widthKm: number, heightKm: number): Region {
  const corner = addPlanarOffset(center, { eastKm: widthKm, northKm: heightKm });
  return {
    ...center,
    latitudeDelta: corner.latitude - center.latitude,
    longitudeDelta: corner.longitude - center.longitude,
  };
}

function buildMapStyle(colors: ThemeColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors['map-land'] }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors['foreground-muted'] }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors['map-land'] }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors['map-park'] }] },
    { featureType: 'poi.sports_complex', elementType: 'geometry', stylers: [{ color: colors['map-park'] }] },
    { featureType: 'poi.sports_complex', elementType: 'labels.text', stylers: [{ visibility: 'on' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors['map-road'] }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors['map-water'] }] },
  ];
}

export const nativeMap: MapAdapter = { MapView };
