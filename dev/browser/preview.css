body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  background: #e2e8f0;
}
#phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}
#phone * {
  scrollbar-width: none;
}
#phone input,
#phone textarea {
  outline: none;
}
/* A phone falls back to its own fonts for the scripts that Inter lacks. */
#phone :is(input, textarea)[style*='Inter-Regular'] {
  font-family: 'Inter-Regular', Roboto !important;
}
/* React Native's default; a browser shrinks icons beside long text. */
#phone svg {
  flex-shrink: 0;
}
#panel {
  display: none;
  width: 440px;
  max-height: 96dvh;
  overflow-y: auto;
  padding: 4px 20px 20px;
  border-radius: 16px;
  background: #fff;
  color: #0f172a;
  font: 13px/1.5 'Inter-Regular';
}
#panel h2 {
  margin: 16px 0 4px;
  font-family: 'Inter-SemiBold';
}
#panel li,
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 2px 0;
}
#panel select,
#panel button {
  padding: 2px 8px;
  border: 1px solid #cbd5e1;
  border-radius: 6px;
  background: #f8fafc;
}
#panel select {
  width: 190px;
}

/* On a narrow window, a tab in the app's right gutter opens the dev panel over it. */
#panel-toggle {
  position: fixed;
  z-index: 2;
  top: 40%;
  right: 0;
  padding: 12px 0;
  border-radius: 8px 0 0 8px;
  background: #0f172a;
  color: #fff;
  font: 11px/18px 'Inter-SemiBold';
  writing-mode: vertical-rl;
  cursor: pointer;
}
#panel-toggle input {
  appearance: none;
}
@media (width < 860px) {
  #panel-toggle:has(:checked) + #panel {
    position: fixed;
    z-index: 1;
    inset: 0;
    display: block;
    width: auto;
    max-height: none;
    border-radius: 0;
    overflow-wrap: anywhere;
  }
  #panel select {
    flex: none;
    width: 130px;
  }
}

/* On a wide window, the app sits in a phone-sized frame beside the dev panel. */
@media (min-width: 860px) {
  #phone {
    box-sizing: content-box;
    width: 360px;
    height: min(800px, 92dvh);
    border: 10px solid #0f172a;
    border-radius: 36px;
  }
  #panel {
    display: block;
  }
  #panel-toggle {
    display: none;
  }
}
