import type { Role } from '../../src/domain';
import type { BooksEvent } from '../../src/sync/types';
import { startDevice, type Device } from './device';
import { createWorld } from './world';

/** Opens a business without faults on one device, for tests that inject a single fault. */
export async function openSimulatedShop(role: Role = 'owner') {
  const world = createWorld(1);
  world.server.setRole(role, role);
  const device: Device = await startDevice(world, role);
  const books = device.getBooks();
  const events: BooksEvent[] = [];
  books.subscribe((event) => events.push(event));
  const { server, faults, timeline } = world;
  return { world, server, faults, ...timeline, device, ...device.hardware, books, events };
}
