import type { Coordinates } from '@cinque/core';
import type { ComponentType } from 'react';

import type { IconName } from '../components/ui/Icon';

export interface MapPin {
  id: string;
  coordinates: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Draws a pill centred on `coordinates` instead of a marker that points at them. */
  tag?: { icon: IconName; text: string };
  isSelected?: boolean;
}

export interface MapProps {
  width: number;
  height: number;
  center: Coordinates;
  /** The scale. The camera returns to it and to `center` whenever either changes. */
  kmPerPoint: number;
  /** In order of priority: a tag that would overlap an earlier or selected one is drawn as a dot. */
  pins: MapPin[];
  circle?: { center: Coordinates; radiusKm: number };
  userPosition?: Coordinates | null;
  /** Disables gestures, for a map inside a scroll view. */
  isStatic?: boolean;
  onPressPin?: (pinId: string) => void;
  onPressMap?: (coordinates: Coordinates) => void;
}

export interface MapAdapter {
  MapView: ComponentType<MapProps>;
}
