// Keyed by chunk object. A fix replaces only the last chunk, so the others are converted once.
const overlaysByChunk = new WeakMap();

function getChunkOverlay(chunk, gaitColors) {
  if (!overlaysByChunk.has(chunk)) {
    const { id, gait, coordinates } = chunk;
    const lats = coordinates.map(({ lat }) => lat);
    const lngs = coordinates.map(({ lng }) => lng);
    overlaysByChunk.set(chunk, {
      polyline: { id, coordinates, color: gaitColors[gait] },
      corners: [
        { lat: Math.min(...lats), lng: Math.min(...lngs) },
        { lat: Math.max(...lats), lng: Math.max(...lngs) },
      ],
    });
  }
  return overlaysByChunk.get(chunk);
}

/** Returns the `MapView` props for the recorder's `trackChunks` and `position`, which may be null. */
export function buildTrackOverlays({ trackChunks, position, gaitColors }) {
  const overlays = trackChunks.map(chunk => getChunkOverlay(chunk, gaitColors));
  const markers = [
    { id: 'start', kind: 'start', coordinate: trackChunks[0]?.coordinates[0] },
    position
      ? { id: 'position', kind: 'position', coordinate: position }
      : { id: 'end', kind: 'end', coordinate: trackChunks.at(-1)?.coordinates.at(-1) },
  ].filter(marker => marker.coordinate);
  return {
    polylines: overlays.map(overlay => overlay.polyline),
    markers,
    fitCoordinates: overlays.flatMap(overlay => overlay.corners).concat(position ?? []),
  };
}
