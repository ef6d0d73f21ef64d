@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#f8f3f6, #140d13);
}

#root {
  display: flex;
}

/*
 * A covered page stays laid out, and the stack's own `visibility` hides it. With no size, a list
 * would lose its place and draw every row that it has.
 */
[style*='display: none']:has(> [style*='visibility: hidden']) {
  display: flex !important;
}
