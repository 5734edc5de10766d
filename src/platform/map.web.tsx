import 'leaflet/dist/leaflet.css';

import * as Leaflet from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { PinMapProps } from './map';

const TILES = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
const CREDIT =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener noreferrer" style="color: inherit; text-decoration: underline">OpenStreetMap</a> contributors';
const ZOOM = 15;
const PIN_STYLE = { radius: 9, color: '#FFFFFF', weight: 3, fillColor: '#D93025', fillOpacity: 1 };

export default function PinMap({ pin: { lat, lng }, label, onLoad, onPick }: PinMapProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<Leaflet.Map>(null);
  const movable = onPick !== undefined;
  const loaded = useEffectEvent(onLoad);
  const picked = useEffectEvent(({ latlng }: Leaflet.LeafletMouseEvent) => onPick?.(latlng.wrap()));

  useEffect(() => {
    if (!element.current) return undefined;
    const created = Leaflet.map(element.current, {
      zoom: ZOOM,
      boxZoom: false,
      dragging: movable,
      keyboard: movable,
      touchZoom: movable,
      zoomControl: movable,
      doubleClickZoom: movable,
      scrollWheelZoom: movable,
    }).on('click', (event) => picked(event));
    created.attributionControl.setPrefix(false);
    // OpenStreetMap refuses requests with no referrer. The origin alone keeps the page's path private.
    Leaflet.tileLayer(TILES, { attribution: CREDIT, referrerPolicy: 'origin' })
      .on('tileload', () => loaded())
      .addTo(created);
    map.current = created;
    return () => void created.remove();
  }, [movable]);

  useEffect(() => {
    if (!map.current) return undefined;
    map.current.setView([lat, lng], undefined, { animate: false });
    const marker = Leaflet.circleMarker([lat, lng], { ...PIN_STYLE, interactive: false }).addTo(map.current);
    return () => void marker.remove();
  }, [lat, lng, movable]);

  return <div ref={element} role="group" aria-label={label} style={{ position: 'absolute', inset: 0 }} />;
}
