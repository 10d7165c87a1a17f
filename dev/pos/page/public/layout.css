@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

body {
  max-width: 1160px;
  margin: auto;
  padding: 24px 16px 80px;
}

h1 {
  font-size: 24px;
  line-height: 30px;
}

h2 {
  font-size: 16px;
}

header {
  margin-bottom: 24px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  align-items: start;
  gap: 16px;

  @media (max-width: 860px) {
    grid-template-columns: minmax(0, 1fr);
  }
}

ul {
  padding: 0;
}

li + li {
  border-top: 1px solid var(--border);
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}

.fields {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.fill {
  flex: auto;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.total {
  font-size: 44px;
  font-weight: 600;
  line-height: 50px;
  overflow-wrap: anywhere;
}

.amount {
  min-width: 80px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.muted {
  color: var(--textMuted);
}

.qr {
  align-self: center;
  border-radius: 14px;
}
