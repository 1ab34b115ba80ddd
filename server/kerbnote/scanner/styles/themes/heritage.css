body {
  --radius: 2px;
  font-family: 'Iowan Old Style', Palatino, Georgia, serif;
}
header {
  padding-bottom: 12px;
  border-bottom: 4px double var(--border);
}
h1 {
  font-size: min(2.125rem, 12vw);
  font-style: italic;
  font-weight: 400;
}
label {
  align-items: center;
  justify-content: center;
  padding: 10px;
  outline: 1px solid var(--border);
  outline-offset: -5px;
  text-align: center;
}
.disc:not(.emergency) {
  background: var(--primary);
  stroke: var(--on-primary);
  stroke-width: 1.5;
}
.button {
  letter-spacing: 0.15em;
  text-transform: uppercase;
}
