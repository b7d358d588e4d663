import { create } from 'qrcode';

import { html, type Markup } from '../html/markup';

const QUIET_ZONE_MODULES = 2;

/** Returns the SVG path of the dark modules, and a square view box that includes the quiet zone. */
export function createQrDrawing(text: string): { path: string; viewBox: string } {
  const { size, data } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const origin = -QUIET_ZONE_MODULES;
  const extent = size + 2 * QUIET_ZONE_MODULES;
  return { path: squares.join(''), viewBox: `${origin} ${origin} ${extent} ${extent}` };
}

export function renderQrCode(text: string): Markup {
  const { path, viewBox } = createQrDrawing(text);
  return html`<svg viewBox="${viewBox}" shape-rendering="crispEdges">
    <path d="${path}" />
  </svg>`;
}
