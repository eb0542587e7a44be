.banner {
  display: flex;
  align-items: center;
  gap: 1.5rem;
  min-height: 6.5rem;
  padding: 0.75rem 1rem;
  border-radius: 1rem;
  background: linear-gradient(
    114deg,
    var(--primary) 3.75rem,
    var(--accent) 3.8rem 4.5rem,
    var(--tournament-banner) 4.55rem
  );
  color: var(--on-dark);
  font-size: 0.8125rem;
}
.banner h1 {
  margin-bottom: 0.125rem;
  font-size: clamp(1.25rem, 4vw, 2rem);
}
.toolbar {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.toolbar .button {
  flex: none;
  min-height: 2.75rem;
  margin-left: auto;
}
.badge {
  flex: none;
  padding: 0.25rem 0.625rem;
  border-radius: 1rem;
  background: color-mix(in srgb, currentcolor 14%, transparent);
  color: var(--foreground-secondary);
  font-size: 0.75rem;
  font-weight: 700;
}
.badge.running {
  color: var(--danger-text);
}
.badge.running::before {
  content: '● ';
}
.badge.reconnecting,
.disconnected .badge,
.print-only {
  display: none;
}
.disconnected .badge.reconnecting {
  position: fixed;
  z-index: 1;
  bottom: 1rem;
  left: 50%;
  display: block;
  padding: 0.5rem 1rem;
  background: var(--warning);
  color: var(--on-bright);
  translate: -50%;
}
.app-link {
  align-self: center;
  width: min(100%, 24rem);
  margin-top: 1rem;
}

nav {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  gap: 1.5rem;
  border-bottom: 1px solid var(--border);
  background: var(--background);
}
nav a {
  padding-block: 0.75rem;
  color: var(--foreground-secondary);
  font-weight: 700;
  text-decoration: none;
}
nav a:hover {
  color: var(--primary-text);
}
.page-section {
  margin-top: 0.5rem;
  scroll-margin-top: 3.5rem;
}
.page-section > h2 {
  margin-bottom: 0.625rem;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 21rem), 1fr));
  align-items: start;
  gap: 0.75rem;
}
.list {
  overflow: hidden;
  padding: 0;
}
.list .label {
  color: var(--foreground);
}

.team {
  display: flex;
  align-items: center;
  gap: 0.5em;
  min-width: 0;
  font-weight: 700;
  line-height: 1.2;
}
.crest {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.6em;
  height: 2.6em;
  border-radius: 26%;
  outline: 1px solid color-mix(in srgb, var(--foreground) 12%, transparent);
  outline-offset: -1px;
  background: linear-gradient(114deg, var(--trim) 20%, var(--kit) 22%);
  color: var(--on-dark);
  font-size: 0.62em;
  print-color-adjust: exact;
}
@supports (color: oklch(from red l c h)) {
  .crest {
    /* Black on a light kit, white on a dark one. */
    color: oklch(from var(--kit) clamp(0, (0.65 - l) * 1000, 1) 0 0);
  }
}
.crest.vacant {
  outline: 1px dashed var(--border-strong);
}
.vacant + .team-name {
  color: var(--foreground-muted);
  font-weight: 400;
}

.team-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 0.75rem;
}
.team-grid .team {
  flex-direction: column;
  text-align: center;
}
.team-grid .crest {
  font-size: 1.2em;
}

.champion {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding: 1.5rem 1rem;
  border: 1px solid var(--gold);
  border-radius: 1rem;
  background:
    repeating-conic-gradient(
      color-mix(in srgb, var(--gold) 9%, transparent) 0 12deg,
      transparent 12deg 24deg
    ),
    var(--tournament-banner);
  color: var(--on-dark);
  font-size: 1.625rem;
}
.champion .label {
  color: var(--gold);
  font-size: 1rem;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
thead {
  background: var(--surface-inset);
  white-space: nowrap;
}
thead .label {
  padding-left: 0.875rem;
  text-align: left;
}
tbody tr {
  border-top: 1px solid var(--border);
}
th,
td {
  padding: 0.625rem 0.375rem;
}
tbody th {
  width: 100%;
  padding-left: 0.125rem;
  text-align: left;
}
tbody small.meta {
  font-size: 0.75rem;
}
td {
  color: var(--foreground-secondary);
  text-align: center;
  white-space: nowrap;
}
tr > :last-child {
  padding-right: 0.875rem;
}
td:last-child {
  color: var(--primary-text);
  font-weight: 700;
}
.rank {
  padding-left: 0.875rem;
}
.direct {
  box-shadow: inset 3px 0 var(--success);
  print-color-adjust: exact;
}
.next_placed {
  box-shadow: inset 3px 0 var(--warning);
  print-color-adjust: exact;
}
.legend {
  margin-top: 0.625rem;
  padding-left: 1rem;
}

/* The won, drawn and lost columns give their width to the team names. */
@media (max-width: 22rem) {
  tr > :nth-last-child(n + 3):nth-last-child(-n + 5) {
    display: none;
  }
}
