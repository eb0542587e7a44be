import { addPlanarOffset } from '@cinque/core';
import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { MapProps } from '../../adapters/map';
import { useAdapters } from '../../hooks/useAdapters';

interface PlaceMapProps extends Omit<MapProps, 'width' | 'height' | 'kmPerPoint'> {
  /** The distance from `center` to the nearest edge of the uncovered map. */
  visibleRadiusKm: number;
  /** The height that controls cover at the top, in points. */
  topInset?: number;
  /** Sets the size. */
  className: string;
}

/** A map that fills its box and frames the area around `center`. */
export function PlaceMap({
  center,
  visibleRadiusKm,
  topInset = 0,
  className,
  ...mapProps
}: PlaceMapProps): ReactNode {
  const { map } = useAdapters();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const visibleDiameter = Math.min(width, height - topInset);
  const kmPerPoint = (2 * visibleRadiusKm) / visibleDiameter;

  return (
    <View
      testID="map-frame"
      className={clsx('overflow-hidden bg-map-land', className)}
      style={mapProps.isStatic && { pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {visibleDiameter > 0 && (
        <View className="absolute">
          <map.MapView
            {...mapProps}
            width={width}
            height={height}
            center={addPlanarOffset(center, { eastKm: 0, northKm: (topInset / 2) * kmPerPoint })}
            kmPerPoint={kmPerPoint}
          />
        </View>
      )}
    </View>
  );
}
