:root {
  color-scheme: light dark;
  --ground: light-dark(#e3e9e6, #080c0b);
  --card: light-dark(#fbfdfc, #1b211f);
  --well: light-dark(#edf2ef, #2a312f);
  --ink: light-dark(#171d1b, #dde4e1);
  --muted: light-dark(#3f4946, #bec9c5);
  --line: light-dark(#bec9c5, #4a5451);
  --accent: light-dark(#006b5e, #83d5c6);
  --on-accent: light-dark(#fff, #003730);
  --top: 56px;
  --left: max(36px, calc(50vw - 620px));
  --width: 392px;
  --height: min(820px, calc(100vh - 88px));
  --corners: 0 0 26px 26px;
}

html,
body {
  height: 100%;
  margin: 0;
}
body {
  background: var(--ground);
  overflow: hidden;
}

/* The app's dialogs are added to the body. The transform keeps them in the frame. */
.on-screen,
body > div:not(#android) {
  position: fixed;
  top: var(--top);
  left: var(--left);
  width: var(--width);
  height: var(--height);
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  border-radius: var(--corners);
  overflow: hidden;
  transform: translateZ(0);
  z-index: 1;
}
body > div:not(#android):empty {
  display: none;
}

#android {
  color: var(--ink);
  font:
    14px/20px Figtree-Regular,
    sans-serif;
}

.frame {
  position: fixed;
  top: calc(var(--top) - 30px);
  left: var(--left);
  width: var(--width);
  height: calc(var(--height) + 30px);
  padding: 3px 22px;
  box-sizing: border-box;
  display: flex;
  justify-content: space-between;
  border-radius: 26px;
  background: #1d2321;
  color: #dde4e1;
  box-shadow:
    0 0 0 10px #1d2321,
    0 0 0 11px #55605d,
    0 24px 48px #0004;
}

.system-screen {
  z-index: 2;
  gap: 16px;
  padding: 24px;
  align-items: start;
  background: var(--card);
  overflow: auto;
}
.system-screen h2 {
  margin: 24px 0 0;
  font: 28px/36px Figtree-Medium;
}
.system-screen .switch {
  align-self: stretch;
  padding: 16px;
  border-radius: 20px;
  background: var(--well);
  font-size: 16px;
}

.handle {
  display: none;
}

/* In a phone-sized window the app fills the page and the panel folds away. */
@media (max-width: 799px), (max-height: 499px) {
  :root {
    --top: 0px;
    --left: 0px;
    --width: 100vw;
    --height: 100dvh;
    --corners: 0;
  }
  .frame,
  #android .panel:not(.open) {
    display: none;
  }
  #android .panel {
    left: 0;
    z-index: 3;
    padding: 16px 20px;
    background: var(--ground);
  }
  #android .handle {
    display: block;
    position: fixed;
    z-index: 4;
    top: 44%;
    left: 0;
    padding: 10px 0;
    border: 0;
    border-radius: 0 8px 8px 0;
    background: var(--line);
    font: 10px/13px Figtree-Medium;
    writing-mode: vertical-rl;
  }
}
