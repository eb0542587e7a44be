import { computePlanarOffset } from '@cinque/core';

import type { MapPin } from '../adapters/map';

const TAG_WIDTH = 72;
const TAG_HEIGHT = 32;

export const MARKER_Z_INDEXES = { userPosition: 1, dot: 2, tag: 3, selectedTag: 4 };

export interface ArrangedPin extends MapPin {
  /** True if the pin is drawn as a dot because its tag does not fit. */
  isCollapsed: boolean;
  zIndex: number;
}

/** Collapses each tag that would overlap the selected tag or an earlier one at the scale `kmPerPoint`. */
export function arrangePins(pins: MapPin[], kmPerPoint: number): ArrangedPin[] {
  const expandedPins = pins.filter((pin) => pin.isSelected);

  return pins.map((pin) => {
    if (pin.isSelected) {
      return { ...pin, isCollapsed: false, zIndex: MARKER_Z_INDEXES.selectedTag };
    }
    const isCollapsed = expandedPins.some((expandedPin) => {
      const { eastKm, northKm } = computePlanarOffset(expandedPin.coordinates, pin.coordinates);
      return Math.abs(eastKm) < TAG_WIDTH * kmPerPoint && Math.abs(northKm) < TAG_HEIGHT * kmPerPoint;
    });
    if (!isCollapsed) {
      expandedPins.push(pin);
    }
    return { ...pin, isCollapsed, zIndex: isCollapsed ? MARKER_Z_INDEXES.dot : MARKER_Z_INDEXES.tag };
  });
}
