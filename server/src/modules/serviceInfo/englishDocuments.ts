import type { LegalDocument, LegalDocumentName } from '@cinque/core';

export const ENGLISH_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  privacy: {
    title: 'Privacy notice',
    summary:
      'Cinque stores what it needs to run your matches and tournaments. It shows no ads, doesn’t track you and sells nothing.',
    sections: [
      {
        topic: 'storage',
        heading: 'What we store',
        paragraphs: [
          'Your email, name, sports, level and language, and your photo and home city if you add them. With Apple or Google sign-in, also the identifier they give us.',
          'What you do in Cinque: matches, teams, tournaments, pitches you add, invitations, messages, photos, ratings, votes, blocks and reports. We use it only to provide the service and keep it safe.',
        ],
      },
      {
        topic: 'visibility',
        heading: 'Who sees it',
        paragraphs: [
          'Other players see your profile, reputation and teams, and the public events you join. They never see your email or who gave a rating. Only a chat’s members read it; our moderators see what is reported.',
          'Stars change a reputation at once, so a player with few raters may guess who gave them. If you set a home city and are on the leaderboard, its area filter lets others tell which city it is.',
          'The team names and results of a public tournament are also on a web page that anyone can open.',
        ],
      },
      {
        topic: 'documents',
        heading: 'Identity documents',
        paragraphs: [
          'Official tournaments ask for a document and a tax code, which we store encrypted. Organizers can read them only after you share them with their tournament, and only while you are registered in it. You see every read in Settings, where you can also stop sharing or erase them.',
        ],
      },
      {
        topic: 'location',
        heading: 'Your location',
        paragraphs: [
          'If you allow it, your position is rounded to about 100 metres and sent with searches for nearby games and pitches. Our server doesn’t keep it.',
        ],
      },
      {
        topic: 'processors',
        heading: 'Other companies',
        paragraphs: [
          'A mail provider delivers your codes. Apple and Google deliver push notifications, using a token for your phone, and sign you in if you choose them. Google draws the maps and receives crash reports, which hold no name or email. They may process data outside your country.',
        ],
      },
      {
        topic: 'retention',
        heading: 'How long we keep it',
        paragraphs: [
          'Until you delete your account; notifications, for 90 days. Deleting erases your profile, documents, photos and files. Your messages, the stars you gave, past results and the pitches that events use stay, no longer under your name. Backups hold older copies until they are replaced.',
        ],
      },
      {
        topic: 'rights',
        heading: 'Your rights',
        paragraphs: [
          'In Settings you can correct your profile, export your data and delete your account at any time. You can also ask us to limit a use of your data, object to it, or complain to your data protection authority.',
        ],
      },
    ],
  },
  terms: {
    title: 'Terms',
    summary: 'Cinque is free. Use it fairly, treat other players well, and look after yourself on the pitch.',
    sections: [
      {
        topic: 'account',
        heading: 'Your account',
        paragraphs: [
          'You must be at least 14, or older if your country requires it for online services. Use your own email and don’t pose as someone else. You can delete your account at any time.',
        ],
      },
      {
        topic: 'conduct',
        heading: 'Fair play',
        paragraphs: [
          'There is no tolerance for harassment, hate, sexual or violent content, spam, or anything illegal. Rate honestly. Upload only what you have the right to share, with the agreement of the people in it.',
          'You can report content and block players in the app. We may remove content and suspend accounts that break these rules.',
        ],
      },
      {
        topic: 'content',
        heading: 'Your content',
        paragraphs: [
          'What you post stays yours. You let us store it and show it to the people it is meant for.',
        ],
      },
      {
        topic: 'events',
        heading: 'Matches and tournaments',
        paragraphs: [
          'Hosts and organizers run their own events. Cinque doesn’t book pitches, take payments or insure anyone, and you play at your own risk.',
          'Organizers may use identity documents only to run the tournament they were shared with.',
        ],
      },
      {
        topic: 'service',
        heading: 'The service',
        paragraphs: [
          'Cinque is provided as it is, and may change or be unavailable at times. Nothing here limits the rights the law gives you.',
        ],
      },
    ],
  },
};
