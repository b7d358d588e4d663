import type { Scanner } from '../../../src/services/scanner';

/** Replaces the camera with an input: type a code and press Enter. */
export const scanner: Scanner = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  Viewfinder: ({ onCode }) => (
    <div
      style={{ position: 'absolute', inset: 0, display: 'grid', placeItems: 'center', background: '#334155' }}
    >
      <input
        placeholder="Code seen by the camera"
        onKeyDown={(event) => event.key === 'Enter' && onCode(event.currentTarget.value)}
      />
    </div>
  ),
};
