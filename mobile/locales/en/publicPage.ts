export const publicPage = {
  title: 'Live web page',
  hint: 'Anyone can follow or print it, with no app',
  share: 'Share the web page',
  shareMessage: 'Follow {{name}} live: {{url}}',
};
