body {
  --radius: 18px 2px;
  font-family: ui-monospace, Menlo, monospace;
}
header {
  text-align: left;
}
h1 {
  color: var(--primary);
}
header::after {
  content: '';
  display: block;
  height: 3px;
  margin-top: 12px;
  background: linear-gradient(90deg, var(--primary), var(--border));
  box-shadow: 0 0 12px var(--primary);
}
label {
  min-height: 6.25rem;
  padding-block: 10px;
  font-size: 0.875rem;
}
.disc:not(.emergency) {
  border: 1.5px solid var(--primary);
  background: none;
  stroke: var(--primary);
  filter: drop-shadow(0 0 6px var(--primary));
}
.button {
  border-radius: var(--radius);
}
.button,
label:has(:checked) {
  box-shadow: 0 0 0 1px var(--primary), 0 0 14px var(--primary);
}
