<!doctype html>
<!-- The body stays unclosed: Expo injects the phone entry, index.ts, before a closing body tag. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Zur</title>
    <link rel="icon" href="data:," />
    <style>
      html, body { height: 100%; margin: 0; overflow: hidden; background: #2a2d2a; }
      #root { display: flex; height: 100%; max-width: 430px; margin: auto; }
      input, textarea { outline: none; }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(> input[role='switch']) > div:nth-child(2) { background: #fff !important; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/browser.bundle?platform=web&dev=true" defer></script>
