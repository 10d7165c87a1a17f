.stand-in .panel-handle {
  position: fixed;
  top: 45%;
  right: 0;
  min-height: 48px;
  padding: 0 4px;
  border-radius: 8px 0 0 8px;
  opacity: 0.7;
}

.stand-in .card.panel {
  width: 260px;
  gap: 16px;
}

@media (width < 760px) {
  .stand-in .panel:not(:popover-open) {
    display: none;
  }
}

@media (width >= 760px) {
  /* With an overflow and a background of its own, the root does not take over those of the body. */
  html {
    overflow: hidden;
    background: var(--border);
  }

  /* The body is the frame, because modals render into it. Containment holds their fixed positions. */
  html > body {
    position: absolute;
    inset: 0 auto 0 calc(50% - 345px);
    width: 390px;
    height: min(844px, 100% - 40px);
    margin: auto 0;
    contain: strict;
    border-radius: 28px;
    background: var(--background);
    box-shadow:
      0 0 0 8px black,
      0 24px 64px rgb(0 0 0 / 50%);
  }

  /* The safe-area library measures this element's padding, which a desktop browser leaves at 0. */
  body > div[style*='safe-area-inset'] {
    padding: 24px 0 16px !important;
  }

  .stand-in .card.panel {
    inset: 0 auto 0 calc(50% + 85px);
  }

  .stand-in .panel-handle {
    display: none;
  }
}
