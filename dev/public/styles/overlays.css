/* react-native-web gives its modals a z-index of 9999. */
.preview-shell {
  position: relative;
  z-index: 10000;
}

.notification-list {
  position: fixed;
  inset: calc(var(--inset-top) + 8px) 8px auto;
  display: grid;
  gap: 8px;
}

.notification {
  display: flex;
  align-items: center;
  padding-inline-end: 4px;
  border-radius: 22px;
  background: var(--surface-raised);
  box-shadow: 0 10px 36px #0000004d;
  --enter-offset: -24px;
}

.notification-content {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  padding: 14px 0 14px 14px;
  border-radius: inherit;
  text-align: start;
  overflow-wrap: anywhere;

  strong {
    display: block;
  }
}

.system-sheet-backdrop {
  position: fixed;
  inset: 0;
  background: #00000080;
}

.system-sheet {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-height: 85%;
  padding: 24px 16px calc(var(--inset-bottom) + 16px);
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  --enter-offset: 48px;
}

.shared-text {
  padding: 14px 16px;
  overflow-y: auto;
  border-radius: 18px 18px 4px;
  background: var(--surface-variant);
  font-size: 16px;
  line-height: 22px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (prefers-reduced-motion: no-preference) {
  .notification,
  .system-sheet {
    animation: enter 180ms ease-out;
  }
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 var(--enter-offset);
  }
}
