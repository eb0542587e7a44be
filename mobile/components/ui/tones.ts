import type { ColorToken } from '../../constants/colors';

/** A tinted background and the text token that reads on it. */
export const TONES = {
  neutral: { className: 'bg-foreground-muted/15', color: 'foreground-secondary' },
  primary: { className: 'bg-primary/15', color: 'primary-text' },
  accent: { className: 'bg-accent/15', color: 'accent-text' },
  success: { className: 'bg-success/15', color: 'success-text' },
  warning: { className: 'bg-warning/15', color: 'warning-text' },
  danger: { className: 'bg-danger/15', color: 'danger-text' },
  /** For the pitch and banners, which are dark in both themes. */
  onDark: { className: 'bg-on-dark/15', color: 'on-dark' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
