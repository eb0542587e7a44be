import type { Coordinates } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { PlaceMap } from './PlaceMap';

const STREET_VIEW_RADIUS_KM = 0.25;
const CITY_RADIUS_KM = 3;
const CITY_VIEW_RADIUS_KM = 3.6;
const PIN_HEIGHT = 28;

interface MapCardProps {
  center: Coordinates;
  /** Draws a circle around `center` instead of a pin. */
  isApproximate: boolean;
  title: string;
  subtitle: string;
  /** Stands for the action of a press. */
  icon: IconName;
  accessibilityLabel: string;
  hasError?: boolean;
  onPress: () => void;
}

/** A static map above a row. The whole card is one button. */
export function MapCard(props: MapCardProps): ReactNode {
  const { center, isApproximate, title, subtitle, icon, accessibilityLabel, hasError, onPress } = props;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      className={clsx(
        'overflow-hidden rounded-card border bg-surface',
        hasError ? 'border-danger' : 'border-border',
      )}
      onPress={onPress}
    >
      <PlaceMap
        isStatic
        className="h-24"
        center={center}
        visibleRadiusKm={isApproximate ? CITY_VIEW_RADIUS_KM : STREET_VIEW_RADIUS_KM}
        topInset={isApproximate ? 0 : PIN_HEIGHT}
        circle={isApproximate ? { center, radiusKm: CITY_RADIUS_KM } : undefined}
        pins={isApproximate ? [] : [{ id: 'center', coordinates: center, label: title }]}
      />
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<Icon name={icon} size={22} color="primary-text" />}
      />
    </Touchable>
  );
}
