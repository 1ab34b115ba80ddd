body {
  --radius: 8px;
}
header {
  --muted: var(--on-primary);
  padding: 20px;
  border-radius: 14px;
  outline: 2px solid;
  outline-offset: -8px;
  background: var(--primary);
  color: var(--on-primary);
}
.result .disc {
  background: var(--on-primary);
  stroke: var(--primary);
}
.categories {
  grid-template-columns: 1fr;
  gap: 6px;
}
label {
  flex-direction: row;
  align-items: center;
  gap: 14px;
  min-height: 0;
  padding: 6px 12px 6px 6px;
}
label span {
  flex: 1;
}
label .disc {
  border-radius: 5px;
}
label input {
  position: static;
  box-shadow: inset 0 0 0 2px var(--primary);
}
.button {
  border-radius: var(--radius);
}
