:root {
  color-scheme: dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 48px;
  margin: 24px;
  background: #17171a;
  color: #f2f2f2;
}

iframe {
  width: 390px;
  height: clamp(600px, 100vh - 64px, 844px);
  border: 8px solid #36363c;
  border-radius: 48px;
  background: #000;
}

main {
  flex: 1 1 320px;
  max-width: 560px;
}

h1 {
  font-size: 22px;
}

h2,
p {
  flex-basis: 100%;
  margin: 0;
  font-size: inherit;
}

p {
  color: #a8a8b0;
}

a {
  color: inherit;
}

nav,
form,
section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 16px 0;
  border-bottom: 1px solid #36363c;
}

button,
select,
input[type='email'] {
  padding: 6px 14px;
  border: 1px solid #4a4a52;
  border-radius: 999px;
  background: #232327;
  font: inherit;
}

button:hover {
  background: #36363c;
  cursor: pointer;
}

#error {
  padding: 16px 0;
  color: #ff8a80;
}
