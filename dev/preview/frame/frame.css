@import '../fonts.css';

body {
  display: flex;
  height: 100vh;
  margin: 0;
  background: #e3e4e9;
  color: #16181c;
  font: 14px/20px PretendardStd-Regular;
}

main {
  position: relative;
  flex: 1;
  overflow: hidden;
}

#device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: hidden;
  border-radius: 22px;
  box-shadow:
    0 0 0 11px #16181c,
    0 24px 60px #0005;
}

#device:is([data-device='phone'], [data-device='landscapePhone']) {
  border-radius: 44px;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

#camera-cutout,
#home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

[data-device='phone'] #camera-cutout {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000;
}

#device:not([data-device='smallPhone']) #home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #7a7a88;
}

form {
  display: flex;
  flex-direction: column;
  gap: 14px;
  width: 280px;
  padding: 24px;
  overflow-y: auto;
  background: #fff;
}

h1,
h2,
label,
legend,
dt {
  margin: 0;
  padding: 0;
  font: 14px/20px PretendardStd-SemiBold;
}

h1 {
  color: #0950bd;
  font-size: 20px;
}

label {
  display: grid;
  gap: 4px;
}

label.inline {
  display: flex;
  align-items: center;
}

select,
button,
input[list] {
  box-sizing: border-box;
  width: 100%;
  height: 38px;
  padding: 0 10px;
  border: 1px solid #7a7a88;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: 14px PretendardStd-Regular;
}

fieldset {
  display: flex;
  gap: 6px;
  margin: 0;
  padding: 4px 0 0;
  border: 0;
}

button {
  flex: 1;
  cursor: pointer;
}

dl,
dd {
  margin: 0 0 8px;
  color: #4f505b;
  overflow-wrap: anywhere;
}

dl:empty::before {
  content: 'Shared links, directions and screen-reader announcements appear here.';
}
