@import './controls/controls.css';

/* A phone links these fonts natively, under their file names. */
@font-face {
  font-family: Pretendard-Regular;
  src: url('../../src/assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../src/assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Pretendard-Regular, sans-serif;
  /* Korean wraps between words, as with lineBreakStrategyIOS="hangul-word". */
  word-break: keep-all;
}

#root {
  display: flex;
}

/* Yoga lets text shrink below its longest word. */
[dir='auto'] {
  min-width: 0;
}

/* A phone shows no scroll bar gutter and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
[dir='auto']:is(input, textarea) {
  outline: none;
}

.camera {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  transform: scaleX(-1);
}

.date-picker {
  width: 260px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  color-scheme: light dark;
  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }
  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 8px;
  }
  label {
    display: grid;
    grid-column: span 2;
    gap: 12px;
  }
  input,
  button {
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid #8a9694;
    border-radius: 12px;
    background: none;
    font: inherit;
  }
  [type='submit'] {
    border: 0;
    background: #0f766e;
    color: #fff;
  }
}
