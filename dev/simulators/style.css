* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f5f5f5;
  color: #222;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
header {
  padding: 14px 20px;
  background: #c73a1a;
  color: #fff;
  font-size: 18px;
  font-weight: 700;
}
main {
  max-width: 560px;
  margin: 0 auto;
  padding: 16px;
}
.card {
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 8px;
  background: #fff;
  box-shadow: 0 1px 3px #0002;
}
h1 {
  margin: 0 0 8px;
  font-size: 21px;
  line-height: 1.3;
}
p {
  margin: 0 0 8px;
}
.note {
  color: #595959;
  font-size: 14px;
}
ul {
  margin: 0 0 8px;
}
code {
  user-select: all;
}
label {
  display: block;
  margin-top: 12px;
  font-weight: 600;
}
input,
select,
button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid #999;
  border-radius: 4px;
  background: #fff;
  color: inherit;
  font: inherit;
}
input,
select {
  width: 100%;
}
button {
  flex: 1 1 auto;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.primary {
  border-color: #c73a1a;
  background: #c73a1a;
  color: #fff;
  font-weight: 600;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}
#result {
  position: sticky;
  top: 0;
  padding: 8px 0;
  background: #f5f5f5;
}
