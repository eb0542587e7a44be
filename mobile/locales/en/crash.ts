export const crash = {
  title: 'This screen stopped working',
  message: "That's our fault, not yours. Everything you saved is still there.",
};
