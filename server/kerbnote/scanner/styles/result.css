.result {
  margin: 5vh 0 12px;
}
.result .disc {
  width: 96px;
  height: 96px;
  margin-bottom: 12px;
}
.result p {
  font-size: 1rem;
}
ul.card {
  padding-block: 0;
}
.card li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  column-gap: 12px;
  min-height: 56px;
}
.card li + li {
  border-top: 1px solid var(--border);
}
time {
  margin-left: auto;
}
q {
  display: block;
  font-size: 1.375rem;
  font-weight: 500;
}
#countdown {
  font-size: 2.5rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
#waiting::before {
  content: '';
  display: inline-block;
  width: 9px;
  height: 9px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--primary);
}
.closing {
  margin-top: auto;
  padding-top: 24px;
}
