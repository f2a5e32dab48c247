.desktop-shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 0 24px;
  background: #dde7e5;
  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #191919;
    border-radius: 40px;
    background: #fff;
    box-shadow: 0 20px 50px rgb(0 0 0 / 22%);
  }
  aside {
    flex: 0 1 720px;
    max-height: 100vh;
    overflow: auto;
  }
  h1 {
    margin: 24px 0 0;
    font: 24px Pretendard-Bold;
  }
}

.drawer-handle {
  position: fixed;
  top: 30%;
  left: 0;
  z-index: 10001;
  width: 12px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 0 8px 8px 0;
  background: rgb(91 102 100 / 55%);
  cursor: pointer;
  &[data-transparent='true'] {
    opacity: 0;
  }
}

.drawer {
  position: fixed;
  inset: 0;
  z-index: 10000;
  overflow: auto;
  padding: 16px;
  background: #dde7e5;
}

.controls {
  columns: 320px;
  color: #191919;
  font-size: 14px;
  accent-color: #0f766e;
  section {
    margin-bottom: 16px;
    padding: 16px;
    border-radius: 12px;
    background: #fff;
    break-inside: avoid;
  }
  h2 {
    margin: 0 0 8px;
    font: 16px Pretendard-SemiBold;
  }
  label,
  dl div {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 34px;
  }
  output {
    margin-left: auto;
  }
  select {
    padding: 4px;
    border: 1px solid #c5cfcd;
    border-radius: 8px;
    background: none;
    font: inherit;
  }
  p,
  dl,
  dd,
  time {
    margin: 0;
    color: #5b6664;
  }
  dt {
    flex: none;
    color: #191919;
  }
  .notification {
    display: grid;
    width: 100%;
    margin-top: 8px;
    padding: 10px;
    border: 0;
    border-radius: 10px;
    background: #e4f1ef;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
}
