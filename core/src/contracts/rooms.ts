import * as z from 'zod';

import { idSchema } from './common';
import type { SocketRequest } from './errors';
import { TOPIC_NAMES, type TopicName, type TopicRecords } from './topics';

/** A room carries the updates of one record. */
export const roomSchema = z.object({ topic: z.enum(TOPIC_NAMES), id: idSchema });
export type Room = z.infer<typeof roomSchema>;

export const subscriptionSchema = roomSchema.extend({ knownVersion: z.int().optional() });
export type Subscription = z.infer<typeof subscriptionSchema>;

export interface RoomClientEvents {
  /** Checks access, joins the room and answers with the current record, or with null if its `version` equals `knownVersion`. */
  'room.subscribe': SocketRequest<Subscription, TopicRecords[TopicName] | null>;
  'room.unsubscribe': SocketRequest<Room, null>;
}

export interface RoomServerEvents {
  /** The access rule of the room changed and the socket was removed from it; the client subscribes again. */
  'room.reset': (room: Room) => void;
}
