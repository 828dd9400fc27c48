<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Teacher Fair Planner</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Phones show neither scrollbars nor a focus ring on text fields. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone cannot drag an image out of the page, which would end a pan of the floor plan. */
      img {
        pointer-events: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on, and draws a smaller one than phones do. */
      div:has(> input[role='switch']) {
        zoom: 1.4;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 120% !important;
        left: -2px;
        width: calc(100% + 4px) !important;
        border-radius: 99px !important;
      }
      /* As on a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* As on a phone, a covered screen keeps its size; FlashList otherwise mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&hot=false"></script>
  </body>
</html>
