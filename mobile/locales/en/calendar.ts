export const calendar = {
  title: 'Calendar',
  rowHint: 'Your matches in your calendar app',
  headline: 'Never miss a kick-off',
  intro:
    "Subscribe once, and your matches and your team's fixtures appear in your calendar. Moves and cancellations follow by themselves.",
  enable: 'Create my calendar link',
  link: 'Your private link',
  privacy: 'Anyone who has this link can see when and where you play.',
  copy: 'Copy link',
  copied: 'Link copied',
  subscribe: 'Add to my calendar',
  noCalendarApp: 'No app here opens calendar links. Copy the link instead.',
  googleTitle: 'Using Google Calendar?',
  googleSteps:
    'Open it in a browser, choose Other calendars, then From URL, and paste the link. It can take some hours to show a change.',
  revoke: 'Turn off this link',
  revokeQuestion: 'Turn off the link?',
  revokeMessage: 'Every calendar that uses it stops updating. You can create a new link at any time.',
  revokeConfirm: 'Turn off',
};
