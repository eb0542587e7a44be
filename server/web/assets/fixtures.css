.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1rem;
  margin-bottom: 0.75rem;
}
.filters select {
  width: min(100%, 23rem);
  padding-right: 2.5rem;
  appearance: none;
  /* Two triangles form the arrow. */
  background:
    linear-gradient(45deg, transparent 50%, currentcolor 50%) right 22px center / 6px 6px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentcolor 50%) right 16px center / 6px 6px no-repeat,
    var(--surface);
  font-size: 1rem;
  text-align: left;
  text-overflow: ellipsis;
}
.filters a {
  align-self: center;
  font-weight: 700;
  line-height: 2.75rem;
  text-decoration: none;
}
#next {
  scroll-margin-top: 40vh;
}
#next:target {
  background: color-mix(in srgb, var(--accent) 10%, transparent);
}
.round h3 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.625rem 0.875rem;
  background: var(--surface-inset);
}
.fixture {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.625rem 0.875rem;
  border-top: 1px solid var(--border);
}
.fixture-facts {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 4.5rem;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}
.sides {
  display: grid;
  flex: 1;
  gap: 0.375rem;
  min-width: 0;
}
.side {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  min-width: 0;
}
.loser {
  color: var(--foreground-muted);
}
.score {
  flex: none;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.bracket {
  --connector-width: 1rem;
  display: flex;
  gap: calc(2 * var(--connector-width));
  overflow-x: auto;
  margin-inline: -1rem;
  padding: 0 1rem 0.5rem;
}
.bracket-round {
  display: grid;
  flex: 1 0 14rem;
  grid-auto-rows: 1fr;
  grid-template: auto / minmax(0, 1fr);
  max-width: 24rem;
}
.bracket-cell {
  position: relative;
  display: flex;
  align-items: center;
  padding-block: 0.375rem;
}
.bracket-cell .card {
  width: 100%;
  padding: 0.5rem 0.75rem 0.625rem;
}
.bracket-cell .meta {
  margin-bottom: 0.25rem;
}
.bracket-cell::before,
.bracket-cell::after {
  position: absolute;
  width: var(--connector-width);
  border: 0 solid var(--border-strong);
}

/* Two cells join at their common edge, where the line into the next round's cell starts. */
.bracket-round:not(:first-child) .bracket-cell::before {
  right: 100%;
  border-top-width: 2px;
  content: '';
}
.bracket-round:not(:last-child) .bracket-cell::after {
  left: 100%;
  height: 50%;
  border-right-width: 2px;
  content: '';
}
.bracket-cell:nth-of-type(odd)::after {
  bottom: 0;
  border-top-width: 2px;
  border-top-right-radius: 0.5rem;
}
.bracket-cell:nth-of-type(even)::after {
  top: 0;
  border-bottom-width: 2px;
  border-bottom-right-radius: 0.5rem;
}
