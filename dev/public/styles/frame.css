/* Must match `wideWindowQuery` in PreviewShell.tsx. */
@media (min-width: 800px) and (min-height: 500px) {
  :root {
    --screen-width: 390px;
    --screen-height: min(844px, 100vh - 48px);
    --screen-radius: 48px;
    --panel-width: 332px;
    --panel-gap: clamp(32px, 5vw, 64px);
    --screen-start: calc((100vw - var(--screen-width) - var(--panel-gap) - var(--panel-width)) / 2);
    --inset-top: 47px;
    --inset-bottom: 34px;
    display: flex;
    align-items: center;
    overflow: hidden;
    background:
      radial-gradient(70% 90% at 0% 0%, light-dark(#cde7d6, #11301f), transparent),
      radial-gradient(70% 90% at 100% 100%, light-dark(#d2ddf4, #15244a), transparent),
      light-dark(#e9edf4, #070b15);
  }

  /* `body` is the phone's screen. Containment keeps modals, which have fixed positions, inside it. */
  body {
    width: var(--screen-width);
    height: var(--screen-height);
    margin-inline-start: var(--screen-start);
    contain: strict;
    clip-path: inset(0 round var(--screen-radius));
  }

  /* The bezel. */
  :root::before {
    content: '';
    position: absolute;
    inset-inline-start: var(--screen-start);
    width: var(--screen-width);
    height: var(--screen-height);
    border-radius: var(--screen-radius);
    background: #05070d;
    box-shadow:
      0 0 0 10px #05070d,
      0 0 0 12px light-dark(#59647a, #3b475f),
      0 30px 70px 10px #0b112059;
  }

  /* react-native-safe-area-context reads the insets from the padding of this element. */
  body > [style*='safe-area-inset-top'] {
    padding: var(--inset-top) 0 var(--inset-bottom) !important;
  }
}

.system-bars {
  color: var(--text);
  pointer-events: none;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--inset-top);
  padding: 4px 10px 0;
  font: 16px var(--font-semibold);
}

.camera-cutout {
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #000000;
}
.status-icons {
  display: flex;
  align-items: center;
  gap: 6px;
}

.home-indicator {
  position: fixed;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.control-panel {
  --control-height: 38px;
  inset: 0 var(--screen-start) 0 auto;
  width: var(--panel-width);
  max-height: calc(100vh - 24px);
  margin-block: auto;
  padding: 0;
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 16px 48px #0b11201f;
  color: inherit;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 16px 18px;
  }
  section {
    display: grid;
    gap: 8px;
    padding: 14px 18px 16px;
    border-top: 1px solid var(--divider);
  }
  h3 {
    color: var(--text-muted);
    font-size: 12px;
    line-height: 16px;
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }
}

.clock-time {
  font: 19px/26px var(--font-semibold);
}
