* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #e8edeb;
  color: #2b433b;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}
.phone,
aside {
  height: clamp(660px, 100vh - 40px, 868px);
}
.phone {
  display: flex;
  flex-direction: column;
  width: 414px;
  overflow: hidden;
  border: 12px solid #0c2620;
  border-radius: 54px;
  /* The status and home bars continue the app's corner gradients. */
  background:
    linear-gradient(90deg, #f7fbfb, #dff0ef) top / 100% 50% no-repeat,
    linear-gradient(90deg, #f4f7eb, #fff);
  box-shadow: 0 24px 60px #0c262040;
}
.phone::before,
.phone::after {
  content: '';
  flex: none;
  align-self: center;
  border-radius: 20px;
  background: #0c2620;
}
.phone::before {
  width: 104px;
  height: 26px;
  margin: 8px 0 4px;
}
.phone::after {
  width: 132px;
  height: 5px;
  margin: 6px 0 8px;
}
.phone iframe {
  flex: 1;
  border: 0;
}
aside {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 400px;
  overflow-y: auto;
}
h1,
h2,
strong {
  color: #0c2620;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 15px;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  overflow-wrap: anywhere;
}
article {
  display: grid;
  gap: 4px;
  padding-top: 10px;
  border-top: 1px solid #edf2f0;
}
small,
.hint {
  color: #566862;
}
a {
  color: #0f766e;
}
code {
  user-select: all;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}
.sign-in-code {
  color: #0f766e;
  font-size: 28px;
  font-weight: 700;
  letter-spacing: 4px;
}
form {
  display: flex;
  gap: 8px;
}
input,
button {
  padding: 9px 16px;
  border: 1px solid #d6dedb;
  border-radius: 20px;
  font: inherit;
}
input {
  flex: 1;
  min-width: 0;
}
button {
  border: 0;
  background: #0f766e;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
