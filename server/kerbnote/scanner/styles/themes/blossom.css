body {
  --radius: 32px;
  font-family: ui-rounded, Roboto, system-ui, sans-serif;
}
h1 {
  color: var(--primary);
  font-weight: 900;
}
header::after {
  content: '';
  display: block;
  width: 108px;
  height: 12px;
  margin: 8px auto 0;
  background: radial-gradient(circle, var(--primary) 3px, transparent 4px) 0 0 / 18px 12px;
}
.card {
  padding-inline: 24px;
}
label {
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 10px 16px;
  border-radius: 56px 56px 56px 12px;
  text-align: center;
}
label:nth-child(even) {
  border-radius: 56px 56px 12px;
}
label input {
  top: 2px;
  right: 6px;
}
label .disc {
  width: 46px;
  height: 46px;
}
.disc:not(.emergency) {
  background: var(--background);
  stroke: var(--primary);
}
.result .disc {
  background: var(--surface);
}
