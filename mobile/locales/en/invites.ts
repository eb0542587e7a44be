export const invites = {
  title: 'Invite',
  code: 'Invite code',
  joinByCode: 'Join by code',
  paste: 'Paste',
  open: 'Go',
  copy: 'Copy code',
  copied: 'Code copied',
  showQrCode: 'Show QR code',
  qrTitle: 'Scan to join',
  qrLabel: 'QR code of the invite link',
  share: 'Share invite',
  shareMessage: '{{summary}}\nJoin on Cinque: {{url}}\nCode: {{code}}',
};

export const inviteErrors = {
  INVITE_CODE_MALFORMED: 'A code has 6 letters and digits, like K7M4QX.',
  INVITE_CODE_NOT_FOUND: 'No match, team or tournament has this code.',
  INVITE_CODE_REPLACED: 'This code was replaced. Ask for the new one.',
  EVENT_CLOSED: 'This event is closed',
};
