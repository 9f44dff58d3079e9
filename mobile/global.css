@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser's page. Phones ignore selectors that are not classes. */
html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

div:focus-visible,
button:focus-visible {
  outline: 2px solid rgb(var(--primary));
  outline-offset: -2px;
}

input::placeholder,
textarea::placeholder {
  color: rgb(var(--muted));
}
