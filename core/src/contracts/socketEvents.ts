import type { ChatServerEvents, ChatClientEvents } from './chat';
import type { FixtureServerEvents } from './fixtures';
import type { GalleryServerEvents } from './galleries';
import type { NotificationServerEvents } from './notifications';
import type { RoomServerEvents, RoomClientEvents } from './rooms';
import type { TopicName, TopicRecords } from './topics';

/** Each topic has an event, such as `match.updated`, that carries the whole record. */
type TopicEvents = { [Topic in TopicName as `${Topic}.updated`]: (record: TopicRecords[Topic]) => void };

export type ServerToClientEvents = TopicEvents &
  ChatServerEvents &
  FixtureServerEvents &
  GalleryServerEvents &
  NotificationServerEvents &
  RoomServerEvents;

export type ClientToServerEvents = ChatClientEvents & RoomClientEvents;
