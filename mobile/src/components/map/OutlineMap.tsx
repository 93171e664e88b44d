import 'leaflet/dist/leaflet.css';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { usePalette } from '@/theme/styles';
import { landWithin } from './land';
import type { PlaceMapProps } from './types';

const RING_KM = [2, 5, 10, 20];

/** The web's map: coastlines, the city centre, distance rings and a scale. It contacts no tile service. */
export default function OutlineMap({ label, city, area, pin, onPick }: PlaceMapProps): ReactElement {
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();
  const movable = onPick !== undefined;
  const pick = useEffectEvent((at: Leaflet.LatLng) => onPick?.({ lat: at.lat, lng: at.wrap().lng }));
  const focus = useEffectEvent(() => pin ?? area ?? city);
  const { lat, lng, name } = city;

  useEffect(() => {
    if (!container.current) return;
    const handlers = { dragging: movable, zoomControl: movable, touchZoom: movable, keyboard: movable };
    const created = Leaflet.map(container.current, {
      ...handlers,
      scrollWheelZoom: false,
      doubleClickZoom: false,
      attributionControl: false,
      zoomAnimation: false,
      minZoom: 7,
      maxZoom: 16,
    });
    created.setView(focus(), movable ? 11 : 12);
    const line = { interactive: false, color: palette.outline, weight: 1 };
    const landInView = (): Leaflet.LatLngTuple[][] => landWithin(created.getBounds().pad(1));
    const land = Leaflet.polygon(landInView(), { ...line, fillColor: palette.warm, fillOpacity: 1 }).addTo(created);
    created.on('moveend', () => land.setLatLngs(landInView()));
    for (const km of RING_KM)
      Leaflet.circle([lat, lng], { ...line, radius: km * 1000, fill: false, dashArray: '4 4' }).addTo(created);
    const caption = Object.assign(document.createElement('span'), { textContent: name });
    Leaflet.circleMarker([lat, lng], { ...line, radius: 3, color: palette.muted, fillOpacity: 1 })
      .bindTooltip(caption, { permanent: true, direction: 'bottom', offset: [0, 10], opacity: 0.85 })
      .addTo(created);
    Leaflet.control.scale({ imperial: false }).addTo(created);
    // Leaflet focuses the map on a press, which would scroll it from under the finger.
    container.current.addEventListener('pointerdown', () => container.current?.focus({ preventScroll: true }));
    created.on('click', ({ latlng }) => pick(latlng));
    created.on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && pick(created.getCenter()));
    setMap(created);
    // After a resize Leaflet reports a move on a timer, which outlives the map.
    return () => void created.off('moveend').remove();
  }, [lat, lng, name, movable, palette]);

  useEffect(() => {
    const spot = pin ?? area;
    if (!map?.getPane('mapPane') || !spot) return;
    const mark = pin
      ? Leaflet.circleMarker(pin, {
          interactive: false,
          radius: 9,
          color: palette.card,
          weight: 3,
          fillColor: palette.accentStrong,
          fillOpacity: 1,
        })
      : Leaflet.circle(spot, {
          interactive: false,
          radius: area?.radiusM ?? 0,
          color: palette.accent,
          weight: 1,
          fillOpacity: 0.25,
        });
    mark.addTo(map);
    if (!movable && !map.getCenter().equals(spot)) map.panTo(spot, { animate: false });
    return () => void mark.remove();
  }, [map, pin, area, movable, palette]);

  return (
    <div
      ref={container}
      role={movable ? 'application' : 'img'}
      aria-label={label}
      style={{ height: '100%', background: palette.skyFill, cursor: movable ? 'crosshair' : 'default' }}
    />
  );
}
