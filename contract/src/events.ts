import * as z from 'zod';
import type { ErrorDetail } from './errors';
import type { Resource } from './resources';
import type { Access } from './route';

/** A socket event that a client sends and the server acknowledges. */
export interface ClientEvent {
  name: string;
  access: Exclude<Access, 'public'>;
  payload: z.ZodType;
  ack: z.ZodType;
}

/** A socket event that the server sends. */
export interface ServerEvent {
  name: string;
  payload: z.ZodType;
}

export function clientEvent<const E extends ClientEvent>(definition: E): E {
  return definition;
}

export function serverEvent<const E extends ServerEvent>(definition: E): E {
  return definition;
}

export type Ack<E extends ClientEvent> = z.output<E['ack']> | { error: ErrorDetail };

/** Says that what the app cached of the resources in `topics`, such as `meetups` or `rooms`, is out of date. */
export const staleEvent = serverEvent({ name: 'stale', payload: z.object({ topics: z.array(z.string<Resource>()) }) });
