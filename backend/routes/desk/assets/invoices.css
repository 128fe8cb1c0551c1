.last-day {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
@media (max-width: 30rem) {
  .last-day label {
    width: 100%;
  }
  .tiles li:last-child {
    grid-column: 1 / -1;
  }
}
.with-link {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
/* As tall as a thumb, without making the notice taller. */
.with-link > a:last-child {
  flex: none;
  margin: -12px 0;
  padding: 12px 0;
}
.unbroken {
  white-space: nowrap;
}
.downloads {
  margin-top: 0;
}

.charge {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 0 16px;
}
.charge + .charge {
  margin-top: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.charge details,
.charge ul {
  grid-column: 1 / -1;
  margin: 0;
}
.charge ul {
  padding: 8px 0 0;
  list-style: none;
}
.charge summary {
  width: fit-content;
}
.charge .actions {
  margin: 0;
}

.invoice {
  max-width: 48rem;
  padding: clamp(16px, 4vw, 32px);
  overflow-wrap: anywhere;
}
.invoice header,
.parties {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  margin-bottom: 20px;
}
.invoice h2 {
  margin: 0;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 900;
  letter-spacing: 0;
  text-transform: none;
}
.invoice tr > :first-child {
  padding-left: 0;
}
.invoice tr > :last-child {
  padding-right: 0;
}

/* On a phone, a line's words take the whole width, above its figures. */
@media screen and (max-width: 30rem) {
  .invoice tr {
    display: grid;
    grid-template-columns: 1fr auto;
  }
  .invoice .words {
    grid-column: 1 / -1;
    padding-bottom: 0;
  }
  .invoice th.words {
    display: none;
  }
  .invoice .share,
  .parties .figure {
    padding-left: 0;
    text-align: left;
  }
  .invoice td.share,
  .invoice .share + td {
    padding-top: 4px;
  }
}

@page {
  margin: 18mm;
}
@media print {
  .invoice {
    max-width: none;
    margin: 0;
    padding: 0;
    border: 0;
    break-inside: auto;
  }
  .invoice + .invoice {
    break-before: page;
  }
  .invoice :is(th, td) {
    padding-block: 6px;
  }
}
