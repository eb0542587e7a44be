import type { DEMO_PICTURES } from '../pictures/demoPictures';

/** `time` is a time yesterday (HH:mm), or a number of minutes ago, so that no message lies in the future. */
export type DemoMessage = [
  time: string | number,
  senderIndex: number,
  text: string,
  picture?: keyof typeof DEMO_PICTURES,
];

export interface DemoConversation {
  /** The name of a team or tournament, or the title of an upcoming match. */
  title: string;
  messages: [DemoMessage, ...DemoMessage[]];
  /** The number of messages at the end that the demo accounts have not read. */
  unreadCount: number;
}

export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    title: 'The weekly five',
    unreadCount: 3,
    messages: [
      ['18:02', 0, 'Pitch is booked. Whites against bibs, as usual.'],
      ['18:03', 0, "My cousin Fede is coming too. He says he's rusty. He is not."],
      ['18:20', 1, 'Who has the ball from last week?'],
      ['18:24', 3, "It's in my car ⚽"],
      ['18:25', 3, 'So are the bibs. Washed, this time.'],
      ['19:41', 2, 'Last week, about a minute before my winner', 'nightMatch'],
      ['19:43', 1, 'It was 6–4, Luca. You scored the second.'],
      ['19:44', 2, 'The moral winner'],
      [52, 4, 'I can go in goal for the first half. Still two short, ask around!'],
      [18, 5, 'Anyone driving from the station?'],
      [11, 7, 'I can pick you up at 20:30, Via Carracci side'],
    ],
  },
  {
    title: 'After-work game',
    unreadCount: 0,
    messages: [
      [
        '12:45',
        2,
        "We're full! If you can't make it, drop out here and the waiting list moves up by itself.",
      ],
      ['13:02', 6, 'Do the showers work again?'],
      ['13:05', 2, 'Yes. Hot water is a separate question.'],
    ],
  },
  {
    title: 'Real Pratello',
    unreadCount: 1,
    messages: [
      ['20:12', 2, 'The new shirts are here 🔴🟡', 'changingRoom'],
      ['20:14', 3, 'They look great!'],
      ['20:14', 3, 'Now we only have to learn to defend corners'],
      ['20:19', 4, 'Somebody on the back post. That is all I have ever asked.'],
      ['20:31', 0, 'What do we owe you for them?'],
      ['20:33', 2, '€18 each, no rush'],
      ['21:05', 9, 'Pizza after the next cup game? I can book for eight.'],
      ['21:07', 5, 'Win or lose, count me in 🍕'],
      [95, 10, "Ankle is fine again. I'm available, coach!"],
    ],
  },
  {
    title: 'Coppa dei Portici',
    unreadCount: 2,
    messages: [
      ['21:10', 1, 'A reminder for all squads: be at your pitch 15 minutes before kick-off. No metal studs.'],
      ['21:12', 1, 'And this is what you are playing for', 'trophy'],
      ['21:20', 11, 'Lovely. We have already cleared a shelf for it.'],
      ['21:22', 18, 'Keep the shelf for your participation medals 😄'],
      ['21:40', 25, 'Do back-passes follow futsal rules?'],
      [
        '21:44',
        1,
        'Yes, the same as in the laws on fifa.com. The rest is in the rulebook on the Overview tab.',
      ],
      [140, 30, 'Someone left a pair of keeper gloves in changing room 2. They are at the bar.'],
      [133, 4, 'Mine! Thank you, coffee is on me ☕'],
    ],
  },
];
