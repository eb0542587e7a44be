export const safety = {
  reportTitle: {
    message: 'Report message',
    photo: 'Report photo',
    comment: 'Report comment',
    user: 'Report player',
  },
  reportHint: "{{name}} won't know who reported it.",
  reason: "What's wrong?",
  reasons: {
    harassment: 'Harassment or hate',
    inappropriate: 'Sexual or violent content',
    spam: 'Spam or scam',
    other: 'Something else',
  },
  note: 'Details · optional',
  notePlaceholder: 'Tell us what happened',
  alsoBlock: 'Also block {{name}}',
  sendReport: 'Send report',
  reportSent: "Thanks. We'll look at your report.",
  block: 'Block {{name}}',
  blockTitle: 'Block {{name}}?',
  blockConsequence:
    "You won't see their messages or photos, and they can't invite you. They aren't told. You can undo this in Settings.",
  blockConfirm: 'Block',
  blocked: '{{name}} is blocked',
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  unblocked: '{{name}} is unblocked',
  blockedUsers: 'Blocked users',
  blockedUserCount_one: '1 user blocked',
  blockedUserCount_other: '{{count}} users blocked',
  blockedUsersHint: "You don't see their messages or photos, and they can't invite you.",
  noBlockedUsers: "You haven't blocked anyone",
  noBlockedUsersHint: 'To block someone, tap one of their messages or open their profile.',
};

export const safetyErrors = {
  TARGET_IS_SELF: "You can't report or block yourself.",
  TEXT_ABUSIVE: "Hateful language isn't allowed on Cinque. Remove “{{term}}”.",
  ACCOUNT_SUSPENDED:
    "This account is suspended for breaking Cinque's terms. To appeal, write to {{supportEmail}}.",
};
