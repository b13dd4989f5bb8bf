@font-face {
  font-family: Poppins-Regular;
  src: url(/assets/src/assets/fonts/Poppins-Regular.ttf);
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url(/assets/src/assets/fonts/Poppins-SemiBold.ttf);
}
@font-face {
  font-family: Poppins-Bold;
  src: url(/assets/src/assets/fonts/Poppins-Bold.ttf);
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url(/assets/src/assets/fonts/JetBrainsMono-Regular.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#app {
  height: 100%;
}
html {
  overflow: hidden;
  background: #dde3ea;
}
#app {
  position: relative;
  display: flex;
  overflow: hidden;
  background: #15639f;
}
#app *,
[role='dialog'] * {
  scrollbar-width: none;
}
#status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 28px 0 36px;
  color: white;
  font: 14px Poppins-SemiBold;
  pointer-events: none;
}
#status-bar span {
  display: flex;
  gap: 3px;
}
#panel {
  display: none;
}

@media (min-width: 860px) {
  /* The transform makes the body the containing block of the app's modals. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: 16px 0 0 calc(50vw - 415px);
    transform: translateZ(0);
  }
  [role='dialog'] {
    overflow: hidden;
    border-radius: 28px;
  }
  #app {
    border-radius: 28px;
    box-shadow: 0 12px 40px rgb(23 34 46 / 25%);
  }
  #panel {
    position: absolute;
    top: 0;
    left: 414px;
    display: block;
    width: 416px;
    height: 100%;
    overflow-y: auto;
    color: #17222e;
    font: 13px/1.5 Poppins-Regular;
  }
}

#panel h1,
#panel h2,
#panel b {
  margin: 0;
  font: 14px/1.5 Poppins-SemiBold;
}
#panel h1 {
  margin-bottom: 8px;
  font-size: 17px;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: white;
}
#panel h2,
#panel p,
#panel ul {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 4px;
}
#panel button {
  padding: 5px 12px;
  border: 0;
  border-radius: 16px;
  background: #e5f1fa;
  color: #15639f;
  font: 12px Poppins-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}
#panel button[aria-pressed='true'] {
  background: #15639f;
  color: white;
}
#panel ul {
  max-height: 240px;
  padding: 0;
  overflow-y: auto;
}
#panel li {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 0;
  border-top: 1px solid #e1e7ed;
}
#panel li span {
  flex: 1;
}
#panel li b {
  display: block;
  font-size: 12px;
}
