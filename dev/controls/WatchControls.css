.watch {
  display: grid;
  align-content: center;
  justify-self: center;
  gap: 4px;
  width: 150px;
  min-height: 180px;
  padding: 16px;
  border-radius: 44px;
  background: #0a0a0a;
  color: #fff;
  text-align: center;
}
.watch strong {
  font-size: 34px;
  font-variant-numeric: tabular-nums;
}
.watch button {
  padding: 10px;
  border: 0;
  border-radius: 22px;
  background: #274dd3;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
