.panel {
  position: fixed;
  inset: 0 0 0 calc(var(--left) + var(--width) + 16px);
  padding: 16px 24px;
  overflow: auto;
}
.panel h1 {
  margin: 0;
  font: 22px/28px Figtree-SemiBold;
}
.panel h2 {
  margin: 0;
  color: var(--accent);
  font: 14px/20px Figtree-SemiBold;
}
.cards {
  max-width: 840px;
  margin-top: 12px;
  columns: 320px;
  column-gap: 12px;
}
.cards section,
.cards form {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.cards section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
  break-inside: avoid;
}

#android p {
  margin: 0;
  color: var(--muted);
  overflow-wrap: anywhere;
}
.line {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
}
.line > label {
  flex: 1 1 130px;
}

#android :is(button, input, select) {
  box-sizing: border-box;
  color: inherit;
  font: inherit;
}
#android button {
  padding: 6px 12px;
  border: 1px solid var(--line);
  border-radius: 17px;
  background: none;
  font-family: Figtree-Medium;
  cursor: pointer;
}
#android button:hover {
  background: var(--well);
}
#android button:disabled {
  opacity: 0.5;
  cursor: default;
}
#android button:is([type='submit'], [aria-pressed='true']) {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}
.field span {
  color: var(--muted);
  font-size: 12px;
}
.field :is(input, select) {
  width: 100%;
  height: 34px;
  padding: 0 8px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  cursor: pointer;
}
.switch input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}

.shade {
  display: flex;
  flex-direction: column;
  gap: 4px;
  height: 168px;
  margin: 0;
  padding: 0;
  overflow: auto;
}
.shade:empty::after {
  content: 'No notifications';
  margin: auto;
  color: var(--muted);
}
.shade li {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--well);
}
.shade img {
  width: 28px;
  height: 28px;
}
.shade div {
  flex: 1;
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.shade small {
  display: block;
  color: var(--muted);
}
