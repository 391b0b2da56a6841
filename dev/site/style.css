body {
  margin: 0;
  padding: 16px;
  font:
    17px/1.5 Georgia,
    serif;
  color: #222;
  background: #fdfbf7;
}
h1 {
  margin: 12px 0 4px;
  font-size: 28px;
  line-height: 1.2;
}
p {
  margin: 0 0 16px;
  color: #555;
}
a {
  color: #8a2b4a;
}
video,
img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 6px;
}
.brand {
  display: block;
  margin-bottom: 12px;
  font-style: italic;
  text-decoration: none;
}
nav {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
}
nav a {
  color: inherit;
  text-decoration: none;
}
small {
  display: block;
  color: #666;
}
