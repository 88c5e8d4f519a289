.desk {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#d8dee7, #1c2534);
  color: light-dark(#131c2b, #e8edf5);
  font:
    15px/1.45 system-ui,
    sans-serif;
}

.desk-phone {
  flex: none;
  width: 390px;
  height: min(820px, 100vh - 56px);
  border: 12px solid #05080d;
  border-radius: 32px;
  background: light-dark(#eef1f5, #0b1018);
}

.desk-phone[data-orientation='landscape'] {
  width: 820px;
  height: 390px;
}

.desk-panel {
  width: 400px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
