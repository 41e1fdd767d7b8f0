html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}

.phone {
  --inset-top: 47px;
  --inset-bottom: 34px;
  overflow: hidden;
}
/* The smallest phones have a home button and no notch. */
@media (max-width: 340px) {
  .phone {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

.keyboard-open {
  background: #8e949c !important;
}
.keyboard-open #root {
  height: calc(100% - 260px);
}

/* A phone has no scroll bars or focus rings. */
.phone * {
  scrollbar-width: none;
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
.phone > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
  color: white;
}
.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 7%;
  font:
    600 15px system-ui,
    sans-serif;
}
.status-icons {
  display: flex;
  align-items: center;
  gap: 5px;
}
.home-indicator {
  position: absolute;
  bottom: calc(var(--inset-bottom) - 26px);
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: white;
}
