@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../../assets/fonts/PretendardStd-Regular.otf');
}

@font-face {
  font-family: 'PretendardStd-Medium';
  src: url('../../assets/fonts/PretendardStd-Medium.otf');
}

@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../../assets/fonts/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../../assets/fonts/PretendardStd-Bold.otf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
