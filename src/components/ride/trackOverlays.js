const NO_OVERLAY = { polylines: [], corners: [] };

// A fix replaces only the last chunk, so the one before it identifies all the closed chunks.
const overlaysByLastClosedChunk = new WeakMap();

function findCorners(coordinates) {
  const lats = coordinates.map(({ lat }) => lat);
  const lngs = coordinates.map(({ lng }) => lng);
  return [
    { lat: Math.min(...lats), lng: Math.min(...lngs) },
    { lat: Math.max(...lats), lng: Math.max(...lngs) },
  ];
}

function buildPolyline({ id, gait, coordinates }, gaitColors) {
  return { id, coordinates, color: gaitColors[gait] };
}

function getClosedOverlay(trackChunks, gaitColors) {
  function appendChunk({ polylines, corners }, chunk) {
    if (!overlaysByLastClosedChunk.has(chunk)) {
      overlaysByLastClosedChunk.set(chunk, {
        polylines: polylines.concat(buildPolyline(chunk, gaitColors)),
        corners: findCorners(corners.concat(chunk.coordinates)),
      });
    }
    return overlaysByLastClosedChunk.get(chunk);
  }
  return (
    overlaysByLastClosedChunk.get(trackChunks.at(-2)) ??
    trackChunks.slice(0, -1).reduce(appendChunk, NO_OVERLAY)
  );
}

/** Returns the `MapView` props for the recorder's `trackChunks` and `position`, which may be null. */
export function buildTrackOverlays({ trackChunks, position, gaitColors }) {
  const { polylines, corners } = getClosedOverlay(trackChunks, gaitColors);
  const lastChunk = trackChunks.at(-1);
  const markers = [
    { id: 'start', kind: 'start', coordinate: trackChunks[0]?.coordinates[0] },
    position
      ? { id: 'position', kind: 'position', coordinate: position }
      : { id: 'end', kind: 'end', coordinate: lastChunk?.coordinates.at(-1) },
  ].filter(marker => marker.coordinate);
  return {
    polylines,
    activePolyline: lastChunk && buildPolyline(lastChunk, gaitColors),
    markers,
    fitCoordinates: corners.concat(
      lastChunk ? findCorners(lastChunk.coordinates) : [],
      position ?? [],
    ),
  };
}
