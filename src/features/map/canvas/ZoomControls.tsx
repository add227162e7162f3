import type * as L from 'leaflet';

import type { ControlLabels } from '../types';

interface ZoomControlsProps {
  map: L.Map;
  labels: ControlLabels;
  onRecenter: () => void;
}

const RECENTER_PATH = 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5M12 11.5v1';

export function ZoomControls({ map, labels, onRecenter }: ZoomControlsProps) {
  const controls = [
    { label: labels.zoomIn, path: 'M12 5v14M5 12h14', onClick: () => map.zoomIn() },
    { label: labels.zoomOut, path: 'M5 12h14', onClick: () => map.zoomOut() },
    { label: labels.recenter, path: RECENTER_PATH, onClick: onRecenter },
  ];
  return (
    <div className="map-controls">
      {controls.map(({ label, path, onClick }) => (
        <button key={path} type="button" aria-label={label} onClick={onClick}>
          <svg viewBox="0 0 24 24" aria-hidden>
            <path d={path} />
          </svg>
        </button>
      ))}
    </div>
  );
}
