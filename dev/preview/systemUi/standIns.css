.stand-in {
  color: var(--text);
  color-scheme: dark;
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}
.stand-in * {
  box-sizing: border-box;
}
.stand-in h2 {
  margin: 0;
  font-size: 17px;
}
.stand-in :is(p, label) {
  margin: 0;
  color: var(--textMuted);
  font-size: 12px;
}
.stand-in a {
  color: var(--accent);
  text-decoration: none;
}
.stand-in :is(form, label) {
  display: grid;
  gap: 6px;
}
.stand-in :is(button, input, select) {
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--control);
  color: var(--text);
  font: inherit;
  font-size: 14px;
}
.stand-in button:enabled {
  cursor: pointer;
}
.stand-in button:is(:disabled, :active) {
  opacity: 0.6;
}
.stand-in .primary {
  background: var(--accent);
  color: var(--onAccent);
}
.stand-in .card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
}
.stand-in .switch {
  grid-template-columns: 1fr 20px;
  align-items: center;
  color: inherit;
  font: inherit;
}
.stand-in .switch input {
  width: 20px;
  margin: 0;
  accent-color: var(--accent);
}

.viewfinder {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-columns: min(100%, 216px);
  place-content: safe center;
  gap: 12px;
  overflow: auto;
  background: var(--background);
}
.stand-in.viewfinder :is(button, input) {
  min-height: 34px;
  padding-block: 0;
}
.viewfinder .code-form {
  grid-template-columns: 1fr auto;
  align-items: end;
}

.banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10001;
  display: grid;
  gap: 8px;
}
.banners .card {
  grid-template-columns: 1fr auto;
  gap: 0;
  padding: 0;
  background: var(--selected);
}
.banners .card button {
  padding: 12px 16px;
  border: 0;
  background: none;
  text-align: start;
  overflow-wrap: anywhere;
}
.banners strong {
  display: block;
}

.backdrop {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-content: center;
  padding: 32px;
  background: rgb(0 0 0 / 60%);
}
