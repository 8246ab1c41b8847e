@import './fonts.css';

:root {
  --status-bar-height: 47px;
  --home-bar-height: 26px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  background: #000;
}

* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

/* Emulates the system text size. Avatars, markers and the tab bar opt out of it on a phone. */
body
  [dir='auto']:not(
    [aria-hidden] *,
    .maplibregl-marker *,
    [role='tablist'] *,
    [role='tablist'] + * *
  ) {
  zoom: var(--text-scale);
}

/* Each bar is blended on its own, because blending the whole screen slows every frame. */
.system-bars > * {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
  color: #fff;
  font: 600 15px 'Noto Sans';
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 2px 28px 0 36px;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* Stops the activity indicators, which are CSS animations here. */
@media (prefers-reduced-motion) {
  [role='progressbar'] * {
    animation: none !important;
  }
}
