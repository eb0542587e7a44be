/* react-native-safe-area-context measures the insets as the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

/* A phone draws no scrollbar gutter, and no outline around a focused field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* expo-status-bar does nothing in a browser; on a phone, an overlay makes the status bar light.
   The label excludes a filter menu, whose modal does not dim the screen. */
body:has([aria-modal][aria-label]) #status-bar * {
  color: white !important;
}

/* Tailwind's reset would override `placeholderTextColor`. */
#root ::placeholder {
  color: var(--placeholderTextColor);
}

/* The status bar ignores the text size. */
#status-bar {
  text-size-adjust: 100%;
}
