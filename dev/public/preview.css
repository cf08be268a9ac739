.page {
  display: flex;
  flex: 1;
  min-width: 0;
  justify-content: center;
  font: 14px system-ui;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  overflow: clip;
  min-width: 0;
}
.controls {
  display: none;
}
.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border: 1px solid #8886;
  border-radius: 12px;
}
.controls output {
  flex-basis: 100%;
}
.alarm {
  position: absolute;
  inset: 8px 12px auto;
  padding: 14px;
  border: 0;
  border-radius: 16px;
  background: #333;
  color: #fff;
  font: inherit;
}

@media (min-width: 800px) {
  .page {
    align-items: center;
    gap: 40px;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 44px;
    outline: 1px solid #8886;
  }
  .controls {
    display: grid;
    gap: 16px;
    width: 330px;
  }
}
