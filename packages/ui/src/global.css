@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  background-color: theme('colors.background');
  color-scheme: dark;
}

@layer base {
  :focus-visible {
    outline: 2px solid theme('colors.accent');
    outline-offset: 2px;
  }
}
