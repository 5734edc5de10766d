import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { Coordinates } from '@/domain/schools/coordinates';

const SPAN_DEGREES = 0.012;

export interface PinMapProps {
  pin: Coordinates;
  label: string;
  onLoad: () => void;
  /** With it the map moves and takes taps. Without it the map is still, so that the page scrolls past it. */
  onPick?: (pin: Coordinates) => void;
}

/** Fills its parent. Mounting it requests tiles from a third party. */
export default function PinMap({ pin: { lat, lng }, label, onLoad, onPick }: PinMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const movable = onPick !== undefined;
  useEffect(() => map.current?.animateCamera({ center: { latitude: lat, longitude: lng } }), [lat, lng]);

  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: lat,
        longitude: lng,
        latitudeDelta: SPAN_DEGREES,
        longitudeDelta: SPAN_DEGREES,
      }}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={onLoad}
      // Apple Maps never says that its tiles have loaded.
      onMapReady={Platform.OS === 'ios' ? onLoad : undefined}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      <Marker coordinate={{ latitude: lat, longitude: lng }} title={label} />
    </MapView>
  );
}
