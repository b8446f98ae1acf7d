.faint,
th {
  color: var(--faint);
  font-size: 0.875rem;
}
.typed,
.notice {
  overflow-wrap: anywhere;
}
.unbroken {
  white-space: nowrap;
}
.tag {
  max-width: 100%;
  padding: 2px var(--space-md);
  border-radius: var(--radius-md);
  background: var(--accentSoft);
  font-size: 0.875rem;
}
.notice {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-sm);
  background: var(--accentSoft);
}
.warning {
  background: var(--urgentSoft);
  color: var(--urgent);
}
.danger {
  border-color: transparent;
  background: var(--dangerSoft);
  color: var(--danger);
}
.empty {
  justify-items: center;
  padding-block: var(--space-xxl);
  text-align: center;
}
.glow {
  width: 72px;
  margin-bottom: var(--space-sm);
  border-radius: 50%;
  background: var(--accentSoft);
  box-shadow: 0 0 32px 8px var(--accentSoft);
  color: var(--accent);
  font-size: 32px;
  line-height: 72px;
}
.side + .side {
  padding-top: var(--space-lg);
  border-top: 1px solid var(--hairline);
}
blockquote {
  margin: 0;
  padding: var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--ground);
  white-space: pre-wrap;
}
/* Arabic stays beside its label, and does not drift to the far side of a wide card. */
.words {
  justify-self: start;
  max-width: 100%;
  padding-inline-start: var(--space-md);
  border-inline-start: 3px solid var(--outline);
  color: var(--muted);
}
.words.reported {
  border-color: var(--danger);
  color: var(--text);
}
blockquote a {
  justify-self: start;
}
blockquote img {
  display: block;
  max-width: 100%;
  max-height: 320px;
  border-radius: var(--radius-sm);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: var(--space-sm);
  text-align: start;
}
tbody tr {
  border-top: 1px solid var(--hairline);
}
.scrolling {
  max-height: 220px;
  padding-block: var(--space-sm);
  border-radius: var(--radius-sm);
  background: var(--ground);
  overflow-y: auto;
}
@media (width < 640px) {
  thead {
    display: none;
  }
  table,
  tbody {
    display: block;
  }
  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-xs) var(--space-md);
    padding-block: var(--space-md);
  }
  tbody tr:first-child {
    border: 0;
  }
  td {
    min-width: 0;
    padding: 0;
  }
  td:has(.typed) {
    flex-basis: 100%;
  }
  td:has(button) {
    margin-inline-start: auto;
  }
}
