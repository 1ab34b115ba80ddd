body {
  --radius: 0px;
  padding-top: 0;
}
body::before {
  content: '';
  height: 18px;
  margin: 0 -16px 14px;
  background: repeating-linear-gradient(-45deg, var(--primary) 0 14px, var(--on-primary) 0 28px);
}
header {
  text-align: left;
}
h1,
label,
.button {
  font-family: 'Roboto Condensed', 'Avenir Next Condensed', sans-serif-condensed, sans-serif;
  font-weight: 800;
  text-transform: uppercase;
}
h1 {
  font-size: min(2.25rem, 12vw);
  line-height: 1.1;
}
.card,
label {
  padding-inline: 12px;
  border-width: 3px;
}
label {
  padding-block: 10px;
}
.disc,
label input {
  border-radius: 0;
}
label:has(:checked) {
  box-shadow: 5px 5px var(--primary);
}
