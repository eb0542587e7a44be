@font-face {
  font-family: Inter;
  src: url('fonts/400Regular/Inter_400Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('fonts/700Bold/Inter_700Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Orbitron;
  font-weight: 700;
  src: url('fonts/700Bold/Orbitron_700Bold.ttf');
  font-display: swap;
}

/* The tokens of mobile/constants/colors.ts. Print always uses the light values. */
:root {
  --primary: #ff3e00;
  --accent: #00e5ff;
  --gold: #ffc400;
  --on-bright: #020617;
  --on-dark: #ffffff;
  --pitch-start: #065f46;
  --pitch-end: #022c22;
  --pitch-border: #047857;
  --pitch-text: #d1fae5;
  --pitch-highlight: #00e676;
  --tournament-banner: #172554;
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-inset: #f1f5f9;
  --foreground: #0f172a;
  --foreground-secondary: #334155;
  --foreground-muted: #5a6779;
  --border: #e2e8f0;
  --border-strong: #94a3b8;
  --primary-text: #a8360a;
  --success: #059669;
  --warning: #f59e0b;
  --danger: #dc2626;
  --danger-text: #991b1b;
  --on-danger: #ffffff;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #020617;
    --surface: #0f172a;
    --surface-inset: #1e293b;
    --foreground: #ffffff;
    --foreground-secondary: #cbd5e1;
    --foreground-muted: #94a3b8;
    --border: #222a3b;
    --border-strong: #475569;
    --primary-text: #ff7a45;
    --success: #00e676;
    --warning: #ffc400;
    --danger: #ff003c;
    --danger-text: #f87171;
    --on-danger: #020617;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.4px;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--primary-text);
}
:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 72rem;
  margin-inline: auto;
  padding-inline: 1rem;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.75rem;
  padding-block: 1rem;
}
.narrow {
  max-width: 28rem;
  justify-content: center;
}
.prose {
  max-width: 42rem;
}
.prose :is(h1, h2) {
  margin-top: 0.75rem;
}
.centered {
  text-align: center;
}
.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.site-footer {
  padding-block: 1.5rem;
  text-align: center;
}
.site-footer a {
  display: inline-block;
  padding-inline: 0.5rem;
  color: inherit;
  line-height: 2.75rem;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 3.25rem;
  font:
    700 1.125rem Orbitron,
    sans-serif;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
.label {
  color: var(--foreground-muted);
  font:
    700 0.75rem/1.4 Orbitron,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.meta {
  color: var(--foreground-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.secondary {
  color: var(--foreground-secondary);
}
.card {
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding-inline: 1rem;
  border: 1px solid var(--border-strong);
  border-radius: 0.75rem;
  background: var(--surface);
  color: var(--foreground);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-bright);
}
.button:active {
  opacity: 0.7;
}

.pitch {
  border: 1px solid var(--pitch-border);
  border-radius: 1rem;
  background:
    url('court.svg') center / calc(100% - 1.25rem) calc(100% - 1.25rem) no-repeat,
    linear-gradient(135deg, var(--pitch-start), var(--pitch-end));
  color: var(--pitch-text);
}
.illustration {
  display: grid;
  place-items: center;
  width: 13rem;
  height: 8rem;
  margin: 0 auto 0.75rem;
}
.invite {
  display: grid;
  align-content: center;
  gap: 0.25rem;
  min-height: 13.5rem;
  padding: 1.75rem;
  text-align: center;
}
.invite .label {
  color: var(--pitch-highlight);
}
.invite h1 {
  margin-block: 0.25rem;
  color: var(--on-dark);
  font-size: 1.75rem;
}
.invite-code {
  font-size: 2rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.375rem;
  user-select: all;
}
