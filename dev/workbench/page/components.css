.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 10px;
}

.columns {
  align-items: start;
}

.outputs .cards {
  max-height: 340px;
  overflow-y: auto;
  border-radius: 20px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--card);
}

.entry {
  gap: 2px;
}

.entry summary {
  display: grid;
}

.footer {
  margin-top: auto;
}

.green {
  background: var(--green-fill);
}

.teal {
  background: var(--teal-fill);
}

.amber {
  background: var(--amber-fill);
}

.red {
  background: var(--red-fill);
}

.red .figure {
  color: var(--red-edge);
}

.striped {
  background: repeating-linear-gradient(
    135deg,
    var(--quiet-fill) 0 7px,
    var(--stripeBase) 7px 14px
  );
}

.printed-label {
  display: grid;
  grid-auto-flow: column;
  grid-template-rows: auto auto;
  justify-content: space-between;
  padding: 8px 12px;
  border: 1.5px dashed var(--border);
  border-radius: 12px;
  background: var(--card);
}

.button {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 11px;
  border: 1.5px solid var(--text);
  border-radius: 15px;
  background: none;
  font-size: 14px;
  font-weight: 700;
}

.primary {
  background: var(--text);
  color: var(--inverse);
}

.button:active,
.button:disabled {
  opacity: 0.5;
}

.switch {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 10px 0 0;
  border: 0;
  background: none;
  font-size: 14px;
  font-weight: 700;
}

.switch-track {
  width: 46px;
  padding: 3px;
  border-radius: 14px;
  background: var(--border);
}

.switch-track::after {
  content: "";
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--inverse);
}

[aria-checked="true"] .switch-track {
  padding-left: 21px;
  background: var(--text);
}
