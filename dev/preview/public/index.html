<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Teacher Fair Planner</title>
    <!-- Expo adds the phone's entry point to this page, so the frame has a page of its own. -->
    <script>
      location.replace('/frame.html');
    </script>
  </head>
  <body></body>
</html>
