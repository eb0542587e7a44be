@page {
  size: A4;
  margin: 12mm;
}

@media print {
  :root {
    --background: var(--surface);
    --border: var(--border-strong);
    font-size: 12px;
  }
  body,
  main {
    display: block;
    min-height: 0;
  }
  .container {
    padding: 0;
  }
  .site-footer,
  .toolbar,
  .app-link,
  .crest.vacant,
  .filters,
  nav {
    display: none;
  }
  .print-only {
    display: block;
  }
  .banner,
  .champion,
  .champion .label {
    background: none;
    color: var(--foreground);
  }
  .banner {
    gap: 1rem;
    padding-inline: 0;
    font-size: 1rem;
  }
  .page-section,
  .champion {
    margin-top: 1.25rem;
  }
  .columns {
    grid-template-columns: repeat(auto-fit, minmax(24rem, 1fr));
  }
  .card {
    border-radius: 0.5rem;
    break-inside: avoid;
  }
  h2,
  h3 {
    break-after: avoid;
  }
  tr,
  .fixture,
  #bracket {
    break-inside: avoid;
  }
  thead,
  .round h3 {
    print-color-adjust: exact;
  }
  th,
  td,
  .round h3,
  .fixture {
    padding-block: 0.35rem;
  }

  /* A fixture is one line, with its two score boxes between the teams. */
  #schedule .columns {
    display: block;
  }
  .round {
    margin-bottom: 0.75rem;
  }
  .fixture-facts {
    flex-direction: row;
    align-items: baseline;
    gap: 0.625rem;
    width: 12.5rem;
  }
  .fixture .sides {
    grid-template-columns: 1fr 1fr;
  }
  .fixture .side {
    justify-content: flex-end;
  }
  .fixture .side:first-child .team {
    flex-direction: row-reverse;
    text-align: right;
  }
  .fixture .side:last-child {
    flex-direction: row-reverse;
  }
  .score {
    display: grid;
    place-items: center;
    min-width: 9mm;
    height: 7mm;
  }
  .score:empty {
    border: 1px solid var(--foreground);
    border-radius: 1mm;
  }

  .bracket {
    --connector-width: 0.5rem;
    overflow: visible;
    margin-inline: 0;
    padding-inline: 0;
  }
  .bracket-round {
    flex-basis: 0;
    min-width: 0;
  }
  .bracket .score {
    min-width: 2em;
    height: 1.6em;
  }

  /* From five rounds, the bracket needs smaller cells to fit one sheet. */
  .bracket:has(> :nth-child(5)) {
    font-size: 8px;

    .meta,
    .crest {
      display: none;
    }
    .label {
      font-size: inherit;
    }
    .bracket-cell {
      padding-block: 0.5px;
    }
    .card {
      padding: 1px 3px;
      border-radius: 3px;
    }
    .sides {
      gap: 1px;
    }
    .score {
      height: 10px;
    }
    .team-name {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }
}
