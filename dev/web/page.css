body {
  background: #e5e7eb;
  color: #1a1a1a;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color-scheme: light dark;
}

#root {
  align-items: center;
  justify-content: center;
  gap: 32px;
}

.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* These make the browser's controls behave as a phone's do. */
.phone textarea {
  field-sizing: content;
  unicode-bidi: plaintext;
}
.phone :placeholder-shown {
  direction: inherit;
  unicode-bidi: normal;
}
.phone textarea,
.phone input {
  outline: none;
}
.phone * {
  scrollbar-width: none;
  overflow-anchor: none;
}
/* A covered screen keeps its layout. At size zero, a list would load and mount every note. */
.phone div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* Focus inside a sheet that is still sliding in must not scroll the sheet's container. */
.phone [role='dialog'] > div > div {
  overflow: clip !important;
}
.phone [inert][style*='opacity: 0;'] {
  visibility: hidden;
}
.phone [role='button'] {
  user-select: none;
}
.phone [data-testid='drag-handle'] {
  touch-action: none;
  cursor: grab;
}

@media (min-width: 900px) and (pointer: fine) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 48px);
    border-radius: 24px;
    box-shadow: 0 0 0 8px #030712;
  }
}

@media (prefers-color-scheme: dark) {
  body {
    background: #2b3442;
    color: #f9fafb;
  }
}

.time-picker {
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid #8b93a1;
  border-radius: 10px;
  background: none;
  font:
    15px system-ui,
    sans-serif;
}
