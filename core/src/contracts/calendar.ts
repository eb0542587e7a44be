export interface CalendarFeed {
  /** The secret address of the caller's iCalendar feed. Null while the feed is off. */
  url: string | null;
}
