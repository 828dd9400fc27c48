.icon {
  display: inline-block;
  flex: none;
  width: 1em;
  font-family: Ionicons;
  font-style: normal;
  font-weight: 400;
  line-height: 1;
}

.icon::before {
  content: attr(data-glyph);
}
