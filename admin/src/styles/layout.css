/* The sidebar, pages, cards and lists. In a narrow window the sidebar becomes a header. */

.workspace {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-margin);
  height: 100dvh;
  overflow-y: auto;
  padding: var(--space-margin);
  border-right: 1px solid var(--line);
  background: var(--sheet);
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  min-height: var(--size-touch);
  padding: 0 var(--space-row);
  border: 1px solid transparent;
  border-radius: var(--radius-compact);
  color: var(--softInk);
  font: var(--font-strong);
  text-decoration: none;
}

.sidebar nav a:hover {
  color: var(--ink);
}

.sidebar nav a[aria-current] {
  border-color: var(--accentLine);
  background: var(--accentWash);
  color: var(--ink);
}

.brand {
  font: var(--font-title);
}

.account {
  display: grid;
  gap: var(--space-label);
}

main {
  width: 100%;
  max-width: 64rem;
  margin: 0 auto;
  padding: 32px 32px 64px;
}

main.doorway {
  max-width: 26rem;
  padding: 14dvh var(--space-margin) 64px;
}

.stack,
.tight {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-section);
}

.tight {
  gap: 4px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column, 16rem), 100%), 1fr));
  gap: var(--space-section);
}

.columns.wide {
  --column: 25rem;
}

.spread,
.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px var(--space-row);
}

.spread > :first-child {
  flex: 1 1 11rem;
}

.inline {
  gap: 8px;
}

.card,
.rows {
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--panel);
}

.card {
  padding: var(--space-card);
}

.rows {
  list-style: none;
}

.rows > li + li {
  border-top: 1px solid var(--line);
}

.row {
  padding: var(--space-row) var(--space-card);
  text-decoration: none;
}

a.row:hover {
  background: var(--accentWash);
}

.tag {
  padding: 2px 8px;
  border: 1px solid var(--line);
  border-radius: var(--radius-tag);
  background: var(--well);
  color: var(--softInk);
}

.tag.caution {
  color: var(--caution);
}

.notice {
  padding: var(--space-row) var(--space-card);
  border: 1px solid var(--accentLine);
  border-radius: var(--radius-card);
  background: var(--accentWash);
}

.notice[role='alert'] {
  border-color: var(--bad);
  background: none;
}

@media (max-width: 48rem) {
  .workspace {
    display: block;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: var(--space-row);
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--line);
  }

  .sidebar nav {
    flex: 1 1 100%;
    flex-flow: row wrap;
    order: 1;
  }

  .sidebar nav a {
    padding: 0 8px;
  }

  .account p {
    display: none;
  }

  main {
    padding: var(--space-margin) var(--space-margin) 64px;
  }
}
