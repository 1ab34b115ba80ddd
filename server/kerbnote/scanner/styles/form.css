.note {
  padding-block: 10px;
  font-weight: 500;
}
.error {
  display: flex;
  gap: 12px;
  border-color: var(--primary);
  color: var(--primary);
  font-weight: 500;
}
.categories {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr));
  gap: 10px;
}
label {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 8px;
  min-height: 108px;
  font-weight: 500;
  line-height: 1.2;
  cursor: pointer;
}
label:last-child:nth-child(odd) {
  grid-column: 1 / -1;
}
label:has(:checked) {
  border-color: var(--primary);
  box-shadow: 0 0 0 1.5px var(--primary);
}
label:active {
  transform: scale(0.97);
}
label input {
  position: absolute;
  top: 12px;
  right: 12px;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  appearance: none;
}
input:checked {
  background: var(--primary);
}
input:checked::after {
  content: '';
  display: block;
  width: 7px;
  height: 12px;
  margin: 5px auto;
  border: solid var(--on-primary);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
.submit {
  position: sticky;
  bottom: 0;
  margin: 4px -16px -10px;
  padding: 10px 16px;
  background: var(--background);
}
