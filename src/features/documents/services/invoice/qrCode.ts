import { create } from 'qrcode';

import { html, type Markup } from '../html/markup';

const QUIET_ZONE_MODULES = 2;

export function renderQrCode(text: string): Markup {
  const { size, data } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const origin = -QUIET_ZONE_MODULES;
  const extent = size + 2 * QUIET_ZONE_MODULES;
  return html`<svg viewBox="${origin} ${origin} ${extent} ${extent}" shape-rendering="crispEdges">
    <path d="${squares.join('')}" />
  </svg>`;
}
