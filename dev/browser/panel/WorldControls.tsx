// The simulated fleet, and the server's clock.
import { DAY_S, HOUR_S, MINUTE_S } from '@ohtli/contract';
import {
  FLEET_MODES,
  type FleetOrders,
} from '../../stand-ins/server/fleet/orders';
import { command, useDevResource } from './useDevResource';

const MODE_NAMES = { drive: 'Drives', hold: 'Accepts and waits', off: 'Off' };
const SPEEDS = [1, 5, 20, 60];
const JUMPS = {
  '1 min': MINUTE_S,
  '3 min': 3 * MINUTE_S,
  '1 h': HOUR_S,
  '1 day': DAY_S,
};

export function WorldControls() {
  const world = useDevResource<FleetOrders & { now: string }>('/state');
  if (!world) return <p>The server isn't answering.</p>;
  const time = new Date(world.now).toLocaleString('en', {
    timeZone: 'America/Mexico_City',
    dateStyle: 'medium',
    timeStyle: 'short',
  });

  return (
    <>
      <section>
        <h2>Fleet</h2>
        {FLEET_MODES.map((mode) => (
          <button
            key={mode}
            aria-pressed={mode === world.mode}
            onClick={() => command('/fleet', { mode })}
          >
            {MODE_NAMES[mode]}
          </button>
        ))}
        <br />
        {SPEEDS.map((speed) => (
          <button
            key={speed}
            aria-pressed={speed === world.speed}
            onClick={() => command('/fleet', { mode: world.mode, speed })}
          >
            {speed}×
          </button>
        ))}
      </section>
      <section>
        <h2>Clock · {time}</h2>
        {Object.entries(JUMPS).map(([name, advanceS]) => (
          <button key={name} onClick={() => command('/clock', { advanceS })}>
            +{name}
          </button>
        ))}
      </section>
    </>
  );
}
