:root {
  color-scheme: light dark;
  --background: light-dark(#f5f7fb, #0b1120);
  --surface: light-dark(#ffffff, #162032);
  --surface-variant: light-dark(#edf0f6, #212d44);
  --surface-raised: light-dark(#ffffff, #33425f);
  --divider: light-dark(#e6e9f0, #26344b);
  --outline: light-dark(#7f8ba3, #6b7c98);
  --text: light-dark(#101c36, #e6ecf6);
  --text-muted: light-dark(#4a5a78, #9dacc4);
  --accent: light-dark(#15803d, #4ade80);
  --on-accent: light-dark(#ffffff, #06240f);
  /* The app loads these font families. */
  --font-regular: Inter_400Regular, system-ui, sans-serif;
  --font-semibold: Inter_600SemiBold, system-ui, sans-serif;
  --inset-top: env(safe-area-inset-top);
  --inset-bottom: env(safe-area-inset-bottom);
}

html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  overflow: clip;
  background: var(--background);
}
#root {
  display: flex;
}

/*
 * The stack navigator hides a covered screen with `display: none`. FlashList then measures every row as
 * 0 high and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only moved behind the active one, where the keyboard could still focus it. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* On a phone, a flex item can be narrower than its longest word, which then breaks. */
#root [dir='auto'] {
  overflow-wrap: anywhere;
}

/* On a phone, a drag neither selects text nor picks up an image. */
#root {
  user-select: none;
  img {
    -webkit-user-drag: none;
  }
}

/* A phone draws no focus ring inside a text input and reserves no width for a scroll bar. */
:is(input[dir], textarea):focus {
  outline: none;
}
* {
  scrollbar-width: none;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.startup-error {
  margin: auto 24px;
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;

  h1 {
    font-size: 19px;
  }
  pre {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
